"""Accessors for the state of the current request."""

from datetime import datetime
from ipaddress import IPv6Address, IPv6Network
from typing import cast
from uuid import UUID

from flask import current_app, g, request
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.orm import Session

from porchlight.auth.models import User
from porchlight.clock import get_current_time
from porchlight.context import ServerContext
from porchlight.database import SESSION_OPTIONS, Base
from porchlight.errors import UnauthorizedError

database = SQLAlchemy(metadata=Base.metadata, session_options=dict(SESSION_OPTIONS))


def get_session() -> Session:
    return database.session()


def get_context() -> ServerContext:
    return cast(ServerContext, current_app.extensions["server_context"])


def get_current_user_id() -> UUID:
    return cast(UUID, g.user_id)


def load_current_user() -> User:
    user = get_session().get_one(User, get_current_user_id())
    # Another request may have deleted the account since authentication.
    if user.deleted_at is not None:
        raise UnauthorizedError
    return user


def record_request_time() -> None:
    g.request_time = get_current_time()


def get_request_time() -> datetime:
    """Return when the request arrived, before any wait for its body or for the database."""
    return cast(datetime, g.request_time)


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError
    return authorization.token


def get_client_address() -> str:
    """Return the rate-limit identity of the client: its IPv4 address or its IPv6 /64 network."""
    address = request.remote_addr or ""
    try:
        ipv6_address = IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((int(ipv6_address), 64), strict=False))
