"""Compares the credentials that a gateway reports with the lock's methods."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from porchlight.clock import get_current_time
from porchlight.devices.models import Device
from porchlight.phone_messages import publish_home_change
from porchlight.unlock_methods.expected_state import compute_expected_window, load_holders
from porchlight.unlock_methods.models import METHODS_FOR_UPDATE_QUERY, UnlockMethod
from porchlight.unlock_methods.service import (
    confirm_removal,
    delete_method,
    fail_method,
    publish_method_change,
)
from porchlight_gateway.protocol.credentials import CredentialsMessage, ReportedCredential

EXTERNAL_METHOD_LABEL = "Added at the lock"
DISABLED_EXTERNAL_METHOD_LABEL = "Added at the lock (turned off)"
# A command that is in transit explains most differences, and its result arrives within this delay.
CORRECTION_DELAY = timedelta(seconds=1)


def apply_credentials_report(session: Session, gateway_id: UUID, message: CredentialsMessage) -> None:
    """A report on a removed lock or another gateway's lock is ignored."""
    lock = session.scalar(
        select(Device)
        .filter_by(id=message.device_id, gateway_id=gateway_id, type="lock", removed_at=None)
        .with_for_update(key_share=True)
    )
    if lock is None:
        return
    credentials = {credential.method_id: credential for credential in message.credentials}
    methods = session.scalars(
        METHODS_FOR_UPDATE_QUERY.where(
            UnlockMethod.device_id == lock.id, UnlockMethod.is_on_lock | UnlockMethod.id.in_(credentials)
        )
    ).all()
    known_credentials = {method.id: credentials.pop(method.id, None) for method in methods}
    memberships = load_holders(session, lock.home_id, methods)
    for method in methods:
        if credential := known_credentials[method.id]:
            _record_presence(session, method, credential)
            expected_window = compute_expected_window(method, memberships.get(method.holder_user_id))
            if _is_managed(method) and credential.window != expected_window:
                _schedule_correction(method)
        elif not method.is_confirmed:
            continue  # The report may be older than the command that adds the method.
        elif _is_managed(method) and (
            credential := _find_preexisting_credential(method, credentials.values())
        ):
            del credentials[credential.method_id]
            _schedule_correction(method)
        else:
            _record_absence(session, method)
    if credentials:
        _create_external_methods(session, lock, credentials.values())


def _is_managed(method: UnlockMethod) -> bool:
    """An external credential gets no command unless a user deletes it."""
    return not method.is_external or method.status == "deleted"


def _find_preexisting_credential(
    method: UnlockMethod, credentials: Iterable[ReportedCredential]
) -> ReportedCredential | None:
    """Return the method's credential as reported by a gateway that has lost its slot table."""
    for credential in credentials:
        if credential.is_preexisting and (credential.slot, credential.kind) == (method.slot, method.kind):
            return credential
    return None


def _schedule_correction(method: UnlockMethod) -> None:
    correction_time = get_current_time() + CORRECTION_DELAY
    method.next_sync_at = min(method.next_sync_at or correction_time, correction_time)


def _get_external_label(credential: ReportedCredential) -> str:
    return DISABLED_EXTERNAL_METHOD_LABEL if credential.is_disabled else EXTERNAL_METHOD_LABEL


def _record_presence(session: Session, method: UnlockMethod, credential: ReportedCredential) -> None:
    has_changed = method.slot != credential.slot or method.is_disabled != credential.is_disabled
    if has_changed or not method.is_on_lock:
        method.is_on_lock = True
        method.slot = credential.slot
        method.is_disabled = credential.is_disabled
        if method.is_external:
            method.label = _get_external_label(credential)
        publish_method_change(session, method)


def _record_absence(session: Session, method: UnlockMethod) -> None:
    if method.status == "active" and method.is_external:
        delete_method(session, method)
    elif method.status == "active":
        fail_method(session, method, "removed_at_lock")
    confirm_removal(session, method)


def _create_external_methods(
    session: Session, lock: Device, credentials: Iterable[ReportedCredential]
) -> None:
    statement = insert(UnlockMethod).values(
        device_id=lock.id, status="active", is_external=True, is_confirmed=True
    )
    rows = [
        {
            "id": credential.method_id,
            "kind": credential.kind,
            "slot": credential.slot,
            "is_disabled": credential.is_disabled,
            "label": _get_external_label(credential),
        }
        for credential in credentials
    ]
    # A conflicting id belongs to another lock.
    session.execute(statement.on_conflict_do_nothing(), rows)
    publish_home_change(session, lock.home_id, "methods")
