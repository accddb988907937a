from uuid import UUID

from flask import Response

from porchlight.api.blueprints import create_blueprint
from porchlight.api.request import get_current_user_id, get_session
from porchlight.errors import NotFoundError
from porchlight.permissions import (
    require_lock_home_id,
    require_visible_home,
)
from porchlight.schemas import IdPath
from porchlight.unlock_events.export import create_export
from porchlight.unlock_events.filter_options import list_filter_options
from porchlight.unlock_events.filters import EventFilter, create_event_filter
from porchlight.unlock_events.pages import read_page
from porchlight.unlock_events.schemas import (
    EventFilterOptionsResponse,
    EventPageQuery,
    EventPageResponse,
    EventSummaryResponse,
    HomeEventFilterQuery,
    HomeEventPageQuery,
)
from porchlight.unlock_events.summary import summarize_events

CSV_RESPONSE = {
    "description": "A header line, then one line for each event or gap",
    "headers": {"X-Row-Count": {"description": "The number of data rows", "schema": {"type": "integer"}}},
    "content": {"text/csv": {"schema": {"type": "string"}}},
}

blueprint = create_blueprint("unlock-events")


@blueprint.get("/devices/<uuid:id>/events", responses={200: EventPageResponse})
def list_device_events(path: IdPath, query: EventPageQuery) -> EventPageResponse:
    """List a lock's unlock events, newest first."""
    home_id = require_lock_home_id(get_session(), get_current_user_id(), path.id)
    event_filter = create_event_filter(get_session(), home_id, path.id, query)
    return read_page(get_session(), event_filter, query.cursor, query.limit)


@blueprint.get("/homes/<uuid:id>/events", responses={200: EventPageResponse})
def list_home_events(path: IdPath, query: HomeEventPageQuery) -> EventPageResponse:
    """List the unlock events of a home's locks, removed ones included, newest first."""
    return read_page(get_session(), _authorize_home_filter(path.id, query), query.cursor, query.limit)


@blueprint.get("/homes/<uuid:id>/events/summary", responses={200: EventSummaryResponse})
def get_event_summary(path: IdPath, query: HomeEventFilterQuery) -> EventSummaryResponse:
    """Count the matching events of each day: 14 days by default, at most the range's last 366."""
    return summarize_events(get_session(), _authorize_home_filter(path.id, query))


@blueprint.get("/homes/<uuid:id>/events/filter-options", responses={200: EventFilterOptionsResponse})
def list_event_filter_options(path: IdPath) -> EventFilterOptionsResponse:
    """List the home's locks and members, removed and former ones included."""
    require_visible_home(get_session(), get_current_user_id(), path.id)
    return list_filter_options(get_session(), path.id)


@blueprint.get("/homes/<uuid:id>/events/export", responses={200: CSV_RESPONSE})
def export_events(path: IdPath, query: HomeEventFilterQuery) -> Response:
    """Stream the matching events and gaps as CSV, newest first."""
    export = create_export(get_session(), _authorize_home_filter(path.id, query))
    headers = {
        "Content-Disposition": f'attachment; filename="{export.file_name}"',
        "X-Row-Count": str(export.row_count),
    }
    return Response(export.chunks, mimetype="text/csv", headers=headers)


def _authorize_home_filter(home_id: UUID, query: HomeEventFilterQuery) -> EventFilter:
    if query.device_id is None:
        require_visible_home(get_session(), get_current_user_id(), home_id)
    elif require_lock_home_id(get_session(), get_current_user_id(), query.device_id) != home_id:
        raise NotFoundError("lock")
    return create_event_filter(get_session(), home_id, query.device_id, query)
