import pytest
from sqlalchemy import event

from benchmarks.route_templates import format_path, load_route_tags
from benchmarks.scaled_home import USUAL_DEVICE_COUNT, create_scaled_home, list_read_routes
from porchlight.api.request import database
from porchlight.unlock_events.export import ROWS_PER_CHUNK


@pytest.fixture
def statements(app):
    """The statements that the API has executed."""
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    with app.app_context():
        engine = database.engine
    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(engine, "before_cursor_execute", record_statement)


@pytest.fixture
def usual_home(session, context):
    return create_scaled_home(session, context.keyring, USUAL_DEVICE_COUNT)


def count_queries_by_route(client, statements, home):
    headers = {"Authorization": f"Bearer {home.owner_token}"}
    query_counts = {}
    for template, path_parameters in list_read_routes(home).items():
        statements.clear()
        response = client.get(format_path(template, path_parameters), headers=headers, buffered=True)
        assert response.status_code == 200, template
        # The export streams, so it runs one more query for each full chunk of rows.
        chunk_count = int(response.headers.get("X-Row-Count", 0)) // ROWS_PER_CHUNK
        query_counts[template] = len(statements) - chunk_count
    return query_counts


def test_query_count_of_each_read_is_independent_of_the_home_size(
    session, context, anonymous_client, statements, usual_home
):
    large_home = create_scaled_home(session, context.keyring, 20 * USUAL_DEVICE_COUNT)

    usual_counts = count_queries_by_route(anonymous_client, statements, usual_home)
    large_counts = count_queries_by_route(anonymous_client, statements, large_home)

    assert all(usual_counts.values())
    assert large_counts == usual_counts


def test_counted_routes_include_every_read_route(usual_home):
    read_routes = {route for route in load_route_tags() if route.startswith("GET ")}

    assert {f"GET {template}" for template in list_read_routes(usual_home)} == read_routes
