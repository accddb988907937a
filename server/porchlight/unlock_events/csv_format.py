"""Formats events and gaps as CSV for spreadsheets. Each row is exactly one line."""

import csv
import io
import re
from collections.abc import Iterable
from datetime import datetime
from functools import lru_cache
from zoneinfo import ZoneInfo

from porchlight.unlock_events.schemas import EventGapResponse, UnlockEventResponse

COLUMN_NAMES = (
    "Time (UTC)",
    "Time (home)",
    "Time zone",
    "Lock",
    "Room",
    "Person",
    "Method",
    "Method label",
    "Result",
    "Reason",
    "Time is approximate",
    "Received (UTC)",
    "Gap start (UTC)",
    "Gap start (home)",
    "Lost events",
    "ID",
)
# Without the byte order mark, Excel does not decode the file as UTF-8.
HEADER = (",".join(COLUMN_NAMES) + "\r\n").encode("utf-8-sig")

# Where a cell could start with a formula. Some locales split cells at semicolons, even inside a name.
_FORMULA_START = re.compile(r"""(^|;)(?=[ "]*[-=+@\uff0d\uff1d\uff0b\uff20])""")

LogRow = UnlockEventResponse | EventGapResponse
Cells = tuple[object, ...]


def format_rows(rows: Iterable[LogRow], time_zone: ZoneInfo) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(
        _format_event(row, time_zone) if isinstance(row, UnlockEventResponse) else _format_gap(row, time_zone)
        for row in rows
    )
    return buffer.getvalue().encode()


def _format_event(event: UnlockEventResponse, time_zone: ZoneInfo) -> Cells:
    return (
        _format_utc_time(event.at),
        _format_home_time(event.at, time_zone),
        time_zone.key,
        _escape_text(event.device_name),
        _escape_text(event.room_name),
        _escape_text(event.actor_name),
        event.method,
        _escape_text(event.method_label),
        event.result,
        event.reason,
        "yes" if event.is_time_approximate else "no",
        _format_utc_time(event.received_at),
        *("", "", ""),  # The gap columns.
        event.id,
    )


def _format_gap(gap: EventGapResponse, time_zone: ZoneInfo) -> Cells:
    cells = {
        "Time (UTC)": _format_utc_time(gap.end_at),
        "Time (home)": _format_home_time(gap.end_at, time_zone),
        "Time zone": time_zone.key,
        "Lock": _escape_text(gap.device_name),
        "Result": "gap",
        "Gap start (UTC)": _format_utc_time(gap.start_at),
        "Gap start (home)": _format_home_time(gap.start_at, time_zone),
        "Lost events": gap.lost_event_count or "unknown",
        "ID": gap.id,
    }
    return tuple(cells.get(column_name) for column_name in COLUMN_NAMES)


def _format_utc_time(at: datetime) -> str:
    return at.isoformat(timespec="seconds").replace("+00:00", "Z")


def _format_home_time(at: datetime, time_zone: ZoneInfo) -> str:
    """Omit the offset, with which spreadsheets would not recognize the cell as a date."""
    return at.astimezone(time_zone).isoformat(" ")[: len("YYYY-MM-DD HH:MM:SS")]


@lru_cache(maxsize=1024)
def _escape_text(text: str | None) -> str:
    """Collapse line breaks and tabs, and prefix anything that starts like a formula with an apostrophe."""
    return _FORMULA_START.sub(r"\1'", " ".join((text or "").split()))
