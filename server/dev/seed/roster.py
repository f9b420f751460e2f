from dev.seed.context import SeedContext
from dormer.core.database import db
from dormer.roster.models import Referral


def seed_referrals(context: SeedContext) -> None:
    db.session.add(
        Referral(
            brokerage_id=context.brokerage.id,
            created_at=context.get_instant(-3, 14),
            sender=context.colleagues[0],
            recipient=context.agent,
            client_name="June Takahashi",
            client_phone="+19525550171",
            client_email="june.takahashi@mail.example",
            note="First home, pre-approved to $420,000. She loves old houses, so I thought of you.",
        )
    )
