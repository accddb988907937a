from typing import get_args
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from porchlight.guides.models import CompletedGuide, Guide
from porchlight.guides.schemas import GuideProgressResponse

GUIDES: tuple[Guide, ...] = get_args(Guide)


def list_guides(session: Session, user_id: UUID) -> list[GuideProgressResponse]:
    completed_guides = set(session.scalars(select(CompletedGuide.guide).filter_by(user_id=user_id)))
    return [GuideProgressResponse(guide=guide, completed=guide in completed_guides) for guide in GUIDES]


def complete_guide(session: Session, user_id: UUID, guide: Guide) -> None:
    session.execute(insert(CompletedGuide).values(user_id=user_id, guide=guide).on_conflict_do_nothing())


def reset_guides(session: Session, user_id: UUID) -> None:
    session.execute(delete(CompletedGuide).filter_by(user_id=user_id))
