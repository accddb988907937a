from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from uuid import uuid4

import pytest

from tests.timers.support import create_body


def test_new_timer_defaults_to_today_in_the_home_time_zone(timers):
    timers.set_time("2027-01-08T23:30Z")

    timer = timers.create_timer(repeat="weekly", weekdays=[1, 3])

    assert (timer["timeZone"], timer["startDate"]) == ("Europe/Berlin", "2027-01-09")
    assert timer["nextRunAt"] == "2027-01-11T06:00:00Z"
    assert timers.list_timers() == [timer]


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({"timeOfDay": " 7:05 "}, {"timeOfDay": "07:05"}),
        ({"timeOfDay": "１９：３０"}, {"timeOfDay": "19:30"}),
        ({"timeOfDay": "٠٧:٣٠"}, {"timeOfDay": "07:30"}),
        ({"timeZone": "asia/calcutta"}, {"timeZone": "Asia/Calcutta"}),
        ({"repeat": "weekly", "weekdays": [3, 1, 3]}, {"weekdays": [1, 3]}),
        ({"repeat": "daily", "weekdays": [1], "monthDays": [5]}, {"weekdays": [], "monthDays": []}),
    ],
)
def test_input_is_normalized(timers, fields, expected_fields):
    timer = timers.create_timer(**fields)

    assert {name: timer[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"action": "toggle"}, "action"),
        ({"action": None}, "action"),
        ({"enabled": None}, "enabled"),
        ({"timeOfDay": "24:00"}, "timeOfDay"),
        ({"timeOfDay": "07:00\0"}, "timeOfDay"),
        ({"repeat": "weekly"}, "weekdays"),
        ({"repeat": "weekly", "weekdays": [0]}, "weekdays"),
        ({"repeat": "weekly", "weekdays": [True]}, "weekdays"),
        ({"repeat": "monthly"}, "monthDays"),
        ({"repeat": "monthly", "monthDays": [10**30]}, "monthDays"),
        ({"startDate": "0001-01-01"}, "startDate"),
        ({"startDate": "9999-12-31"}, "startDate"),
        ({"startDate": "2027-02-30"}, "startDate"),
        ({"startDate": "2027-03-02", "endDate": "2027-03-01"}, "endDate"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
    ],
)
def test_invalid_input_names_the_field_and_changes_nothing(timers, fields, expected_field):
    timer = timers.create_timer()

    for response in (timers.post_timer(**fields), timers.patch_timer(timer, **fields)):
        assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
    assert timers.list_timers() == [timer]


@pytest.mark.parametrize(
    "fields",
    [
        {"repeat": "monthly", "monthDays": [30], "startDate": "2027-02-01", "endDate": "2027-02-28"},
        {"timeOfDay": "05:00", "endDate": "2027-01-08"},
        {"timeOfDay": "05:00", "endDate": "2027-01-08", "enabled": False},
    ],
)
def test_timer_without_a_future_run_is_rejected(timers, fields):
    for response in (timers.post_timer(**fields), timers.patch_timer(timers.create_timer(), **fields)):
        assert (response.status_code, response.json["code"]) == (422, "timer_never_runs")


def test_patch_keeps_omitted_fields_and_moves_the_next_run(timers):
    timer = timers.create_timer(endDate="2027-02-01")

    response = timers.patch_timer(timer, timeOfDay="08:15")

    assert response.json == timer | {"timeOfDay": "08:15", "nextRunAt": "2027-01-08T07:15:00Z"}


def test_null_clears_the_end_date(timers):
    timer = timers.create_timer(endDate="2027-02-01")

    assert timers.patch_timer(timer, endDate=None).json["endDate"] is None


def test_repeated_request_returns_the_first_timer(timers):
    first_timer = timers.create_timer(requestId="first")

    assert timers.create_timer(requestId="first") == first_timer
    assert timers.list_timers() == [first_timer]


def test_ended_timer_can_be_disabled_but_not_enabled(timers):
    timer = timers.create_timer(endDate="2027-01-08")
    timers.run_scheduler("07:00")

    assert timers.patch_timer(timer, enabled=False).status_code == 200
    assert timers.patch_timer(timer, enabled=True).json["code"] == "timer_never_runs"


def test_concurrent_requests_cannot_exceed_30_timers(timers, factory, owner):
    for _ in range(27):
        timers.create_timer()
    clients = [factory.create_client(owner) for _ in range(8)]
    barrier = Barrier(len(clients))

    def post_timer(client):
        barrier.wait()
        return client.post(timers.path, json=create_body()).status_code

    with ThreadPoolExecutor(len(clients)) as executor:
        status_counts = Counter(executor.map(post_timer, clients))

    assert status_counts == {201: 3, 409: 5}
    assert len(timers.list_timers()) == 30


def test_deleting_a_timer_frees_capacity(timers, owner_client):
    created_timers = [timers.create_timer(enabled=False) for _ in range(30)]
    assert timers.post_timer().json["code"] == "timer_limit_reached"

    owner_client.delete(f"/timers/{created_timers[0]['id']}")

    assert timers.post_timer().status_code == 201


@pytest.mark.parametrize(
    ("membership_fields", "expected_statuses"),
    [
        ({"role": "admin"}, [200, 200, 201, 200, 204]),
        ({"role": "member"}, [200, 200, 403, 403, 403]),
        ({"role": "admin", "status": "revoked"}, [404] * 5),
    ],
)
def test_membership_decides_access(timers, factory, home, membership_fields, expected_statuses):
    timer_path = f"/timers/{timers.create_timer()['id']}"
    client = factory.create_client(factory.create_member(home, **membership_fields))

    responses = [
        client.get(f"/homes/{home.id}/timers"),
        client.get(timers.path),
        client.post(timers.path, json=create_body()),
        client.patch(timer_path, json={"enabled": False}),
        client.delete(timer_path),
    ]

    assert [response.status_code for response in responses] == expected_statuses


def test_another_homes_timer_is_indistinguishable_from_an_unknown_one(timers, factory):
    timer = timers.create_timer()
    client = factory.create_client(factory.create_member(factory.create_home(), "admin"))

    response = client.delete(f"/timers/{timer['id']}")

    assert (response.status_code, response.json) == (404, client.delete(f"/timers/{uuid4()}").json)
    assert timers.list_timers() == [timer]


def test_lock_cannot_have_a_timer(factory, home, owner_client):
    lock = factory.create_lock(home)

    assert owner_client.post(f"/switches/{lock.id}/timers", json=create_body()).status_code == 404


def test_home_list_has_only_that_homes_timers_by_time_of_day(timers, factory, home, owner, owner_client):
    timers.create_timer(timeOfDay="22:00")
    for target_home, time_of_day in ((home, "08:00"), (factory.create_home(owner), "12:00")):
        path = f"/switches/{factory.create_switch(target_home).id}/timers"
        owner_client.post(path, json=create_body(timeOfDay=time_of_day))

    items = owner_client.get(f"/homes/{home.id}/timers").json["items"]

    assert [item["timeOfDay"] for item in items] == ["08:00", "22:00"]
