import random
from datetime import datetime
from itertools import product

import pytest

from tests.unlock_events.support import DAY, MICROSECOND, NOW, build_event, get_values, parse_times

FILTERED_ROUTES = ["", "/summary", "/export"]


def count_summarized_events(log, **query):
    return sum(day["successCount"] + day["deniedCount"] for day in log.get_summary(**query)["days"])


def test_list_summary_and_export_apply_any_combination_of_filters(
    factory, home, owner, ingest_entries, lock, other_lock, log
):
    users = [owner, factory.create_member(home, status="revoked")]
    values_by_field = {
        "method": ["password", "card", "key"],
        "result": ["success", "denied"],
        "actorUserId": [str(user.id) for user in users],
        "deviceId": [str(lock.id)],
    }
    for slot, (device, user, kind) in enumerate(product([lock, other_lock], users, ["password", "card"]), 1):
        method = factory.create_method(device, user, kind=kind, slot=slot)
        attempts = product([kind, "inside"], values_by_field["result"])
        ingest_entries(*(build_event(device, NOW - slot * DAY, *attempt, method.id) for attempt in attempts))
    events = log.list_events()
    assert len(events) == 32
    generator = random.Random(1)

    for _ in range(40):
        query = {
            field: generator.sample(values, generator.randint(1, len(values)))
            for field, values in values_by_field.items()
            if generator.random() < 0.6
        }
        expected_ids = [
            event["id"] for event in events if all(event[field] in query[field] for field in query)
        ]

        assert get_values(log.list_events(limit=7, **query), "id") == expected_ids
        assert get_values(log.export_rows(**query), "ID") == expected_ids
        assert count_summarized_events(log, **query) == len(expected_ids)


@pytest.mark.parametrize(
    ("time_zone", "day", "day_start", "next_day_start"),
    [
        ("Europe/Berlin", "2026-03-29", "2026-03-28T23:00Z", "2026-03-29T22:00Z"),
        ("Europe/Berlin", "2026-10-25", "2026-10-24T22:00Z", "2026-10-25T23:00Z"),
        ("Europe/London", "2026-03-29", "2026-03-29T00:00Z", "2026-03-29T23:00Z"),
        ("Europe/London", "2026-10-25", "2026-10-24T23:00Z", "2026-10-26T00:00Z"),
        ("America/Havana", "2026-03-08", "2026-03-08T05:00Z", "2026-03-09T04:00Z"),  # Skips midnight.
        ("Atlantic/Azores", "2026-10-25", "2026-10-25T00:00Z", "2026-10-26T01:00Z"),  # Repeats midnight.
        ("America/Nuuk", "2026-03-28", "2026-03-28T02:00Z", "2026-03-29T01:00Z"),  # Skips 23:00.
        ("Australia/Lord_Howe", "2026-10-04", "2026-10-03T13:30Z", "2026-10-04T13:00Z"),
        ("Asia/Kathmandu", "2026-06-01", "2026-05-31T18:15Z", "2026-06-01T18:15Z"),
        ("Pacific/Kiritimati", "2026-06-01", "2026-05-31T10:00Z", "2026-06-01T10:00Z"),
        ("UTC", "2026-06-01", "2026-06-01T00:00Z", "2026-06-02T00:00Z"),
    ],
)
def test_date_filter_is_exact_in_the_homes_time_zone(
    session, home, ingest_entries, lock, log, time_zone, day, day_start, next_day_start
):
    home.time_zone = time_zone
    session.commit()
    start_at, end_at = datetime.fromisoformat(day_start), datetime.fromisoformat(next_day_start)
    ingest_entries(
        *(build_event(lock, at) for at in (start_at, end_at - MICROSECOND)),
        *(build_event(lock, at, result="denied") for at in (start_at - MICROSECOND, end_at)),
    )
    query = {"startDate": day, "endDate": day}

    assert parse_times(log.list_events(**query)) == [end_at - MICROSECOND, start_at]
    assert log.list_events(method="inside", **query) == log.list_events(**query)
    assert get_values(log.export_rows(**query), "Result") == ["success", "success"]
    assert log.get_summary(**query)["days"] == [
        {"date": day, "successCount": 2, "deniedCount": 0, "unconfirmedCount": 0}
    ]


def test_cursor_does_not_extend_the_date_range(ingest_entries, lock, log):
    ingest_entries(*(build_event(lock, NOW - index * DAY) for index in range(3)))

    page = log.get_page(cursor=log.get_page(limit=1)["nextCursor"], endDate="2026-11-18")

    assert parse_times(page["items"]) == [NOW - 2 * DAY]


@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ({"startDate": "2026-03-02", "endDate": "2026-03-01"}, "endDate"),
        ({"startDate": "2026-02-30"}, "startDate"),
        ({"startDate": "0001-01-01"}, "startDate"),
        ({"endDate": "9999-12-31"}, "endDate"),
        ({"method": ["key", "face"]}, "method"),
        ({"result": "\0"}, "result"),
        ({"actorUserId": "Alex"}, "actorUserId"),
        ({"deviceId": "1"}, "deviceId"),
    ],
)
def test_invalid_filter_returns_422_with_its_name(log, query, expected_field):
    for suffix in FILTERED_ROUTES:
        response = log.send_request(suffix, **query)

        assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_device_filter_returns_404_unless_it_is_a_lock_of_the_home(factory, owner, home, log):
    devices = [factory.create_switch(home), factory.create_lock(factory.create_home(owner))]

    for suffix, device in product(FILTERED_ROUTES, devices):
        assert log.send_request(suffix, deviceId=device.id).status_code == 404


@pytest.mark.parametrize(
    ("membership_status", "expected_status"), [("active", 200), ("revoked", 404), (None, 404)]
)
def test_only_current_members_read_the_log(factory, home, lock, membership_status, expected_status):
    user = (
        factory.create_member(home, status=membership_status) if membership_status else factory.create_user()
    )
    client = factory.create_client(user)
    home_paths = [f"/homes/{home.id}/events{suffix}" for suffix in [*FILTERED_ROUTES, "/filter-options"]]

    for path, query in product([f"/devices/{lock.id}/events", *home_paths], [{}, {"deviceId": lock.id}]):
        assert client.get(path, query_string=query).status_code == expected_status


def test_filter_options_list_removed_locks_last(factory, home, lock, log):
    factory.create_lock(home, name="Back door", removed_at=NOW)
    factory.create_switch(home)
    factory.create_lock(factory.create_home())

    locks = log.send_request("/filter-options").json["locks"]

    assert locks[0] == {
        "id": str(lock.id),
        "name": "Front door",
        "boundAt": "2024-01-01T00:00:00Z",
        "removedAt": None,
    }
    assert parse_times(locks[1:], "removedAt") == [NOW]


def test_filter_options_list_each_current_and_former_member_once(factory, home, log):
    factory.create_membership(home, factory.create_user(display_name="Jo"), status="revoked")
    rejoined_member = factory.create_member(home, status="revoked")
    factory.create_membership(home, rejoined_member)
    factory.create_home()

    members = log.send_request("/filter-options").json["members"]

    assert get_values(members, "displayName") == ["Alex", "Maya", "Jo"]
    assert get_values(members, "isFormer") == [False, False, True]
