from sqlalchemy import select

from porchlight.api.blueprints import create_blueprint
from porchlight.api.request import get_current_user, get_session
from porchlight.permissions import require_device
from porchlight.schemas import IdPath
from porchlight.unlock_events.models import UnlockEvent
from porchlight.unlock_events.schemas import EventPageQuery, EventPageResponse

blueprint = create_blueprint("unlock-events")


@blueprint.get("/devices/<uuid:id>/events", responses={200: EventPageResponse})
def list_device_events(path: IdPath, query: EventPageQuery) -> EventPageResponse:
    """List a lock's unlock events, newest first."""
    session = get_session()
    require_device(session, get_current_user().id, path.id, "lock", include_removed=True)
    events = session.scalars(
        select(UnlockEvent)
        .filter_by(device_id=path.id)
        .order_by(UnlockEvent.at.desc(), UnlockEvent.id.desc())
        .limit(query.limit)
    )
    return EventPageResponse(items=events.all())
