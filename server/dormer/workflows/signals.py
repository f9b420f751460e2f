"""Events for the domains above this one. A receiver runs in the sender's database transaction."""

from blinker import Signal

# Sent with a transaction whose contract ends, before its status and dates change.
contract_ended = Signal()

# Sent with a transaction before it is deleted or archived.
transaction_deleted = Signal()
