from datetime import timedelta
from uuid import UUID

from dormer.core.background import background_task, enqueue_after_commit, periodic_task
from dormer.dnc.import_jobs import process_import, recover_imports


@background_task
def run_dnc_import(import_id: UUID) -> None:
    process_import(import_id)


@periodic_task(timedelta(minutes=1))
def dispatch_dnc_imports() -> None:
    for import_id in recover_imports():
        enqueue_after_commit(run_dnc_import, import_id)
