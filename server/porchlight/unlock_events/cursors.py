"""The opaque paging cursor: the sort key of a page's last event."""

import struct
from base64 import b64decode, urlsafe_b64encode
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from porchlight.errors import InvalidFieldError

_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MICROSECOND = timedelta(microseconds=1)
# Microseconds since the epoch, then the event id.
_CURSOR_STRUCT = struct.Struct(">q16s")


class SortKey(NamedTuple):
    at: datetime
    id: UUID


def encode_cursor(key: SortKey) -> str:
    return urlsafe_b64encode(_CURSOR_STRUCT.pack((key.at - _EPOCH) // _MICROSECOND, key.id.bytes)).decode()


def decode_cursor(cursor: str) -> SortKey:
    try:
        microseconds, id_bytes = _CURSOR_STRUCT.unpack(b64decode(cursor, altchars="-_", validate=True))
        return SortKey(_EPOCH + microseconds * _MICROSECOND, UUID(bytes=id_bytes))
    except (ValueError, OverflowError, struct.error):
        raise InvalidFieldError("cursor", "This page of the log is not valid. Reload the log.") from None
