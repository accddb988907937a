"""Replaces one part of a valid request. A value that is invalid for one field may be valid for another."""

import json
from dataclasses import replace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.routes.table import ROUTES
from tests.support.invalid_values import ANY_JSON_VALUE, INVALID_VALUES, SEEDED_SETTINGS

EXAMPLES_PER_PARAMETER = 8


def assert_success_or_client_error(route_client, route):
    response = route_client.send_request(route)

    description = f"{route!r:.500} returned {response.text:.200}"
    assert response.status_code in (route.success_status, 404, 405, 409, 422), description
    if response.status_code == 422:
        assert response.json["fields"], description


@pytest.mark.parametrize("route", [route for route in ROUTES if route.list_parameters()], ids=str)
def test_no_parameter_value_causes_a_server_error(route_client, route):
    parameters = route.list_parameters()

    def check_value(parameter, value):
        assert_success_or_client_error(route_client, route.replace_parameter(*parameter, value))

    for parameter in parameters:
        for value in INVALID_VALUES:
            check_value(parameter, value)
    check_generated_values = given(st.sampled_from(parameters), ANY_JSON_VALUE)(check_value)
    settings(SEEDED_SETTINGS, max_examples=EXAMPLES_PER_PARAMETER * len(parameters))(check_generated_values)()


@pytest.mark.parametrize("route", [route for route in ROUTES if route.body is not None], ids=str)
def test_no_body_causes_a_server_error(route_client, route):
    # flask-openapi3 parses a body that is a JSON string a second time.
    encoded_bodies = ["[" * 50_000, json.dumps(dict.fromkeys(route.body, "\ud800"))]

    for body in [*INVALID_VALUES, *encoded_bodies]:
        assert_success_or_client_error(route_client, replace(route, body=body))
