from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.fake_mail import FakeMailSender
from dev.fake_push import FakePushSender
from porchlight.api.request import database
from porchlight.app import create_app
from porchlight.config import Settings
from porchlight.context import ServerContext
from porchlight.database import Base, create_session_factory
from porchlight.gateways.service import find_home_gateway
from porchlight.migration import migrate_database
from tests.support.database import wait_for_blocked_transaction
from tests.support.factories import Factory
from tests.support.live_system import LiveSystem


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        yield Settings(database_url=database_url, secret_key="test-secret-key-" * 2, realtime_port=0)


@pytest.fixture(scope="session")
def session_factory(settings):
    return create_session_factory(settings.database_url)


@pytest.fixture
def session(session_factory):
    """A session on an empty database. Call `session.expire_all()` to see another session's changes."""
    with session_factory() as session:
        yield session
        session.rollback()
        statements = [
            f"ALTER TABLE {table} DISABLE TRIGGER USER; DELETE FROM {table}; "
            f"ALTER TABLE {table} ENABLE TRIGGER USER;"
            for table in reversed(Base.metadata.sorted_tables)
        ]
        session.execute(text(" ".join(statements)))
        session.commit()


@pytest.fixture
def send_during_transaction(session):
    """Return a function that starts a request, commits `session` once it blocks, and returns its response."""

    def send_blocked_request(send_request, *args, **kwargs):
        session.flush()
        with ThreadPoolExecutor() as executor:
            future = executor.submit(send_request, *args, **kwargs)
            try:
                wait_for_blocked_transaction(session)
            finally:
                session.commit()
            return future.result()

    return send_blocked_request


@pytest.fixture
def mail_sender(tmp_path):
    return FakeMailSender(tmp_path)


@pytest.fixture
def push_sender(tmp_path):
    return FakePushSender(tmp_path)


@pytest.fixture
def context(settings, mail_sender, push_sender):
    return ServerContext(
        settings=settings, mail_sender=mail_sender, push_sender=push_sender, find_gateway=find_home_gateway
    )


@pytest.fixture(scope="session")
def shared_app(settings):
    app = create_app(ServerContext(settings=settings, mail_sender=None, push_sender=None, find_gateway=None))
    yield app
    app.extensions["waiter_registry"].close()
    with app.app_context():
        database.engine.dispose()


@pytest.fixture
def app(shared_app, context, session):
    shared_app.extensions["server_context"] = context
    return shared_app


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def factory(session, app):
    return Factory(session, app)


@pytest.fixture
def owner(factory):
    return factory.create_user(display_name="Alex")


@pytest.fixture
def home(factory, owner):
    return factory.create_home(owner)


@pytest.fixture
def owner_client(factory, owner):
    return factory.create_client(owner)


@pytest.fixture
def live_system(context, session_factory, factory, home, tmp_path):
    """The realtime server, and the gateway of `home` with the simulated driver."""
    with LiveSystem(context, session_factory, factory, home, tmp_path).run() as system:
        yield system
