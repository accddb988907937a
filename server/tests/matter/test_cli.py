import fcntl
import json
import os

import pytest
from click.testing import CliRunner

from dev.settings import SERVER_DIRECTORY
from porchlight.realtime.server import GATEWAY_PATH
from porchlight_gateway.cli import cli
from porchlight_gateway.config import GatewaySettings


@pytest.fixture(autouse=True)
def set_environment(monkeypatch, state_directory):
    monkeypatch.setenv("GATEWAY_SERVER_URL", "https://home.example")
    monkeypatch.setenv("GATEWAY_TOKEN", "secret-token")
    monkeypatch.setenv("GATEWAY_STATE_DIRECTORY", str(state_directory))
    # No test here may start a real gateway or Matter Server, or change this process's umask.
    monkeypatch.setenv("PATH", str(state_directory / "bin"))
    monkeypatch.delattr("porchlight_gateway.cli.Gateway")
    monkeypatch.setattr(os, "umask", lambda _mask: 0)


@pytest.mark.parametrize(
    ("server_url", "expected_origin"),
    [
        ("https://home.example", "wss://home.example:443"),
        (" HTTPS://Home.example/ ", "wss://home.example:443"),
        ("wss://home.example:8443/gateway/ws", "wss://home.example:8443"),
        ("https://home.example/porchlight/", "wss://home.example:443/porchlight"),
        ("http://localhost:8001", "ws://localhost:8001"),
        ("ws://127.0.0.1:8001", "ws://127.0.0.1:8001"),
        ("http://[::1]:8001", "ws://[::1]:8001"),
    ],
)
def test_server_url_gives_the_socket_url(monkeypatch, server_url, expected_origin):
    monkeypatch.setenv("GATEWAY_SERVER_URL", server_url)

    assert GatewaySettings.load_or_exit().socket_url == expected_origin + GATEWAY_PATH


def test_token_loses_its_outer_whitespace(monkeypatch):
    monkeypatch.setenv("GATEWAY_TOKEN", " secret-token\r\n")

    assert GatewaySettings.load_or_exit().token.get_secret_value() == "secret-token"


@pytest.mark.parametrize(
    ("name", "value", "expected_cause"),
    [
        ("GATEWAY_SERVER_URL", "http://home.example", "must use https"),
        ("GATEWAY_SERVER_URL", "ws://192.0.2.1:8001", "must use https"),
        ("GATEWAY_SERVER_URL", "http://localhost.example", "must use https"),
        ("GATEWAY_SERVER_URL", "https://user:password@home.example", "no credentials"),
        ("GATEWAY_SERVER_URL", "home.example", "valid URL"),
        ("GATEWAY_TOKEN", "", "required"),
        ("GATEWAY_STATE_DIRECTORY", "/" + "x" * 100, "at most 103 bytes"),
    ],
)
def test_invalid_variable_is_named_with_its_cause(monkeypatch, name, value, expected_cause):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^{name}: .*{expected_cause}"):
        GatewaySettings.load_or_exit()


def test_second_gateway_on_a_state_directory_is_refused(state_directory):
    with (state_directory / "gateway.lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)

        result = CliRunner().invoke(cli, ["run"])

    assert "Another gateway is using" in result.output


def test_state_directory_that_is_a_file_is_refused(monkeypatch, state_directory):
    (state_directory / "file").touch()
    monkeypatch.setenv("GATEWAY_STATE_DIRECTORY", str(state_directory / "file"))

    assert "is not a writable directory" in CliRunner().invoke(cli, ["run"]).output


def test_missing_matter_server_names_the_tested_version():
    package = json.loads((SERVER_DIRECTORY / "dev" / "matter" / "package.json").read_text())

    result = CliRunner().invoke(cli, ["run"])

    assert f"npm install --global matter-server@{package['dependencies']['matter-server']}" in result.output
