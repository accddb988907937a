"""Builds gateway entries, and reads the log through the API."""

import csv
import io
from datetime import UTC, datetime, timedelta
from uuid import uuid4

NOW = datetime(2026, 11, 20, 12, tzinfo=UTC)
BOUND_AT = datetime(2024, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def build_event(lock, at=NOW, method="inside", result="success", method_id=None, **record_fields):
    record = {"kind": "event", "at": at, "method": method, "result": result} | record_fields
    return {"deviceId": lock.id, "sourceId": uuid4().hex, "methodId": method_id, "record": record}


def build_gap(lock, start_at=None, end_at=None, lost_event_count=None):
    record = {"kind": "gap", "startAt": start_at, "endAt": end_at, "lostEventCount": lost_event_count}
    return {"deviceId": lock.id, "sourceId": uuid4().hex, "record": record}


def parse_times(rows, field="at"):
    return [datetime.fromisoformat(row[field]) for row in rows]


def parse_gap_ranges(gaps):
    return list(zip(parse_times(gaps, "startAt"), parse_times(gaps, "endAt"), strict=True))


def get_values(rows, field):
    return [row[field] for row in rows]


def parse_csv(content):
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


class LogClient:
    def __init__(self, client, path):
        self._client = client
        self._path = path

    def send_request(self, suffix="", **query):
        return self._client.get(self._path + suffix, query_string=query)

    def get_page(self, **query):
        return self.send_request(**query).json

    def iterate_pages(self, **query):
        page = self.get_page(**query)
        yield page
        while page["nextCursor"]:
            page = self.get_page(cursor=page["nextCursor"], **query)
            yield page

    def list_events(self, **query):
        return [event for page in self.iterate_pages(**query) for event in page["items"]]

    def list_gaps(self, **query):
        return [gap for page in self.iterate_pages(**query) for gap in page["gaps"]]

    def get_summary(self, **query):
        return self.send_request("/summary", **query).json

    def export_rows(self, **query):
        return parse_csv(self.send_request("/export", **query).data)
