from contextlib import contextmanager

import pytest

from porchlight.api.request import database
from porchlight.commands.service import finish_command
from tests.routes.scenario import CALLERS, Scenario
from tests.support.database import read_all_rows


class RouteClient:
    """The application uses `connection`, on which each of its transactions is a savepoint."""

    def __init__(self, client, connection, scenario):
        self._client = client
        self._connection = connection
        self._scenario = scenario

    def send_request(self, route, caller=None):
        """Send a request and roll back its changes. `caller` defaults to the first that `route` accepts."""
        with self._send_and_roll_back(route, caller) as response:
            return response

    def get_status_and_changed_rows(self, route, caller=None):
        rows = read_all_rows(self._connection)
        with self._send_and_roll_back(route, caller) as response:
            return response.status_code, read_all_rows(self._connection) ^ rows

    @contextmanager
    def _send_and_roll_back(self, route, caller):
        caller = caller or next(name for name in CALLERS if name not in route.refusals)
        request = route.create_request(self._scenario.variables)
        self._connection.begin_nested()
        try:
            yield self._client.open(**request, headers=self._scenario.headers[caller], buffered=True)
        finally:
            self._connection.rollback()


def confirm_command(session, command):
    """Replaces the wait for a device with its immediate confirmation."""
    if command.status == "pending":
        finish_command(session, command, "succeeded")
    session.commit()


@pytest.fixture
def scenario(factory, context):
    return Scenario(factory, context)


@pytest.fixture
def route_client(app, anonymous_client, scenario):
    with app.app_context():
        engines = database.engines
    with engines[None].connect() as connection, pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setitem(engines, None, connection)
        monkeypatch.setattr(app.extensions["waiter_registry"], "commit_and_wait", confirm_command)
        yield RouteClient(anonymous_client, connection, scenario)
