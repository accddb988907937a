import codecs

import pytest

from porchlight.api.request import database
from porchlight.unlock_events import export
from tests.unlock_events.support import DAY, HOUR, NOW, build_event, build_gap, get_values, parse_csv


@pytest.fixture(autouse=True)
def small_chunks(monkeypatch):
    monkeypatch.setattr(export, "ROWS_PER_CHUNK", 2)


def test_export_is_a_csv_attachment_with_a_byte_order_mark(frozen_clock, log):
    response = log.send_request("/export")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.headers["Content-Disposition"] == 'attachment; filename="unlock-log-2026-11-20.csv"'
    assert response.headers["X-Row-Count"] == "0"
    assert response.data.startswith(codecs.BOM_UTF8 + b"Time (UTC),")


def test_row_has_both_times_and_intact_accents(factory, ingest_entries, lock, log):
    method = factory.create_method(lock, factory.create_user(display_name="Zoë 🌙"), label='Clé, "bleue"')
    ingest_entries(build_event(lock, NOW - DAY, "password", "denied", method.id, reason="deadbolt"))

    assert log.export_rows() == [
        {
            "Time (UTC)": "2026-11-19T12:00:00Z",
            "Time (home)": "2026-11-19 13:00:00",
            "Time zone": "Europe/Berlin",
            "Lock": "Front door",
            "Room": "",
            "Person": "Zoë 🌙",
            "Method": "password",
            "Method label": 'Clé, "bleue"',
            "Result": "denied",
            "Reason": "deadbolt",
            "Time is approximate": "no",
            "Received (UTC)": "2026-11-20T12:00:00Z",
            "Gap start (UTC)": "",
            "Gap start (home)": "",
            "Lost events": "",
            "ID": log.list_events()[0]["id"],
        }
    ]


def test_gap_is_a_row_between_the_events_around_it(ingest_entries, lock, log):
    ingest_entries(build_event(lock, NOW - DAY), build_gap(lock, lost_event_count=7), build_event(lock))

    response = log.send_request("/export")

    rows = parse_csv(response.data)
    assert response.headers["X-Row-Count"] == "3"
    assert get_values(rows, "Result") == ["success", "gap", "success"]
    gap_cells = [rows[1][column] for column in ("Gap start (UTC)", "Time (UTC)", "Lost events")]
    assert gap_cells == ["2026-11-19T12:00:00Z", "2026-11-20T12:00:00Z", "7"]


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("＝1+1", "'＝1+1"),
        ("\t\r =1+1", "'=1+1"),
        ("Door;=1+1;", "Door;'=1+1;"),
        ("Anne-Marie", "Anne-Marie"),
        ("Front\r\ndoor\u2028left", "Front door left"),
    ],
)
def test_names_are_single_lines_and_never_formulas(
    session, factory, home, owner, ingest_entries, lock, log, name, expected_cell
):
    lock.room_id = factory.create_room(home, name).id
    lock.name = owner.display_name = name
    method = factory.create_method(lock, owner, label=name)
    ingest_entries(build_gap(lock), build_event(lock, method="password", method_id=method.id))

    event_row, gap_row = log.export_rows()

    assert {event_row[column] for column in ("Lock", "Room", "Person", "Method label")} == {expected_cell}
    assert gap_row["Lock"] == expected_cell


@pytest.mark.parametrize("event_count", [4, 5])
def test_chunks_skip_and_repeat_nothing_across_equal_timestamps(ingest_entries, lock, log, event_count):
    ingest_entries(*(build_event(lock) for _ in range(event_count)))

    assert get_values(log.export_rows(), "ID") == get_values(log.list_events(), "id")


def test_row_count_stays_true_when_late_events_arrive_during_the_download(
    frozen_clock, ingest_entries, lock, log
):
    ingest_entries(*(build_event(lock) for _ in range(5)))
    response = log.send_request("/export")

    frozen_clock.shift(HOUR)
    ingest_entries(build_gap(lock), build_event(lock, NOW - DAY))

    assert len(parse_csv(response.data)) == int(response.headers["X-Row-Count"]) == 5


def test_download_holds_no_database_connection_between_chunks(app, ingest_entries, lock, log):
    ingest_entries(*(build_event(lock) for _ in range(5)))
    with app.app_context():
        pool = database.engine.pool

    connection_counts = [pool.checkedout() for _ in log.send_request("/export").iter_encoded()]

    assert connection_counts == [0, 0, 0, 0]
