import sys

import pytest
from alembic import command

from porchlight.cli import create_production_context
from porchlight.migration import create_alembic_config

PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///porchlight",
    "SECRET_KEY": "k" * 32,
    "SMTP_HOST": "localhost",
    "SMTP_FROM": "hello@example.com",
}


@pytest.mark.parametrize("missing_variable", PRODUCTION_ENVIRONMENT)
def test_production_refuses_to_start_without_a_required_variable(monkeypatch, missing_variable):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv(missing_variable)

    with pytest.raises(SystemExit, match=missing_variable):
        create_production_context()


def test_migrations_match_the_models(settings, capsys):
    config = create_alembic_config(settings.database_url)
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations" in capsys.readouterr().out


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}
