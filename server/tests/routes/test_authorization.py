import re
from uuid import uuid4

import pytest

from tests.routes.route import OPERATIONS
from tests.routes.scenario import CALLERS, Scenario
from tests.routes.table import ROUTES

# Pairs of a route and one of its ids, for the routes whose request names more than one resource.
MIXED_ID_CASES = [
    (route, name) for route in ROUTES if len(names := route.list_id_variables()) > 1 for name in names
]


def test_table_has_every_route_of_the_openapi_file():
    assert {route.name for route in ROUTES} == set(OPERATIONS)


def test_openapi_file_has_every_route_of_the_application(shared_app):
    route_names = {
        f"{method} {re.sub(r'<(?:[a-z]+:)?', '{', rule.rule).replace('>', '}')}"
        for rule in shared_app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert route_names == set(OPERATIONS)


def test_row_comparison_detects_the_change_of_an_accepted_request(route_client):
    route = next(route for route in ROUTES if route.name == "DELETE /rooms/{id}")

    _, changed_rows = route_client.get_status_and_changed_rows(route)

    assert [table_name for table_name, _ in changed_rows] == ["rooms"]


@pytest.mark.parametrize("route", ROUTES, ids=str)
def test_route_accepts_only_its_callers_and_a_refusal_changes_no_row(route_client, route):
    for caller in CALLERS:
        if expected_status := route.refusals.get(caller):
            assert route_client.get_status_and_changed_rows(route, caller) == (expected_status, set()), caller
        else:
            assert route_client.send_request(route, caller).status_code == route.success_status, caller


def test_another_homes_resource_is_indistinguishable_from_a_missing_one(route_client, scenario):
    def list_errors():
        routes = [route for route in ROUTES if route.refusals.get("other_owner") == 404]
        return [(route.name, route_client.send_request(route, "other_owner").json) for route in routes]

    expected_errors = list_errors()
    scenario.variables |= {name: uuid4() for name in scenario.variables if name.endswith("_id")}

    assert list_errors() == expected_errors


@pytest.mark.parametrize(("route", "variable_name"), MIXED_ID_CASES, ids=str)
def test_request_that_mixes_the_ids_of_two_homes_changes_no_row(
    route_client, scenario, factory, context, route, variable_name
):
    scenario.variables[variable_name] = Scenario(factory, context).variables[variable_name]
    # Deleting a grant that does not exist is idempotent.
    is_absent_grant = route.method == "DELETE" and variable_name == "lock_id"

    status, changed_rows = route_client.get_status_and_changed_rows(route)

    assert status in ((200,) if is_absent_grant else (404, 422))
    assert changed_rows == set()
