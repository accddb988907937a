import pytest

from porchlight.restore import cli


@pytest.fixture
def finish_restore(app):
    def finish_restore(expected_exit_code=0):
        result = app.test_cli_runner().invoke(cli.finish_restore, catch_exceptions=False)
        assert result.exit_code == expected_exit_code, result.output
        return result.output

    return finish_restore


@pytest.fixture
def lock(factory, home):
    return factory.create_lock(home)


@pytest.fixture
def member(factory):
    return factory.create_user(display_name="Maya")


@pytest.fixture
def membership(factory, home, member, lock):
    return factory.create_membership(home, member, granted_lock_ids=[lock.id])
