"""The synchronization job and the gateway's messages, without a gateway process."""

from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from porchlight.clock import get_current_time
from porchlight.commands.service import list_pending_commands
from porchlight.gateways.connections import open_connection
from porchlight.gateways.dispatch import handle_gateway_messages
from porchlight.unlock_methods.synchronization import synchronize_methods
from porchlight_gateway.protocol.commands import CommandMessage, CommandResultMessage
from porchlight_gateway.protocol.credentials import (
    AccessWindow,
    CredentialsMessage,
    EnrollmentProgressMessage,
    ReportedCredential,
)
from tests.unlock_methods.support import list_command_types, update_membership


class ScriptedGateway:
    def __init__(self, session, keyring, token):
        self._session = session
        self._keyring = keyring
        self._connection = open_connection(session, token)
        session.commit()

    def list_commands(self):
        self._session.expire_all()
        return [
            CommandMessage.model_validate_json(self._keyring.decrypt_text(command.encrypted_message))
            for command in list_pending_commands(self._session, [self._connection.gateway_id])
        ]

    def list_windows(self):
        return [command.action.window for command in self.list_commands()]

    def send_message(self, message):
        self._session.expire_all()
        handle_gateway_messages(self._session, self._keyring, self._connection, [message])
        self._session.commit()

    def send_result(self, command, **fields):
        self.send_message(CommandResultMessage(command_id=command.id, **fields))

    def report_methods(self, lock, method_ids):
        credentials = [
            ReportedCredential(method_id=method_id, slot=slot, kind="password", window=AccessWindow())
            for slot, method_id in enumerate(method_ids, start=1)
        ]
        self.send_message(CredentialsMessage(device_id=lock.id, credentials=credentials))


@pytest.fixture
def gateway(session, context, factory, home):
    return ScriptedGateway(session, context.keyring, factory.gateway_tokens[home.id])


@pytest.fixture
def run_job(session, context, time_machine):
    def run_job(delay_seconds=0):
        time_machine.move_to(get_current_time() + timedelta(seconds=delay_seconds))
        synchronize_methods(session, context.keyring)
        session.commit()

    return run_job


@pytest.mark.parametrize(
    ("delay_seconds", "expected_status", "expected_window"),
    [(59, "active", AccessWindow()), (60, "failed", None), (61, "failed", None)],
)
def test_confirmation_counts_only_before_the_deadline(
    time_machine, gateway, methods, delay_seconds, expected_status, expected_window
):
    method = methods.create_method()
    (command,) = gateway.list_commands()
    time_machine.move_to(
        datetime.fromisoformat(method["createdAt"]) + timedelta(seconds=delay_seconds, milliseconds=1),
        tick=False,
    )

    gateway.send_result(command, slot=1)

    assert methods.get_method(method["id"])["status"] == expected_status
    assert gateway.list_windows() == [expected_window]


def test_pending_methods_window_ends_at_its_deadline(gateway, methods):
    method = methods.create_method()

    assert gateway.list_windows() == [AccessWindow(end=method["enrollment"]["expiresAt"])]


def test_confirmation_of_a_cancelled_method_does_not_activate_it(gateway, methods):
    method = methods.create_method()
    (command,) = gateway.list_commands()
    methods.delete_method(method["id"])

    gateway.send_result(command, slot=1)

    assert methods.get_method(method["id"])["status"] == "deleted"
    assert gateway.list_windows() == [None]


@pytest.mark.parametrize(("error", "expected_reason"), [("offline", "offline"), ("jammed", "refused")])
def test_error_of_the_lock_becomes_the_failure_reason(gateway, methods, error, expected_reason):
    methods.create_method()

    gateway.send_result(gateway.list_commands()[0], error=error)

    (method,) = methods.list_methods()
    assert (method["status"], method["failureReason"], method["enrollment"]) == (
        "failed",
        expected_reason,
        None,
    )


def test_removal_is_sent_until_it_is_confirmed(session, factory, lock, gateway, methods, run_job):
    methods.delete_method(factory.create_method(lock).id)
    run_job()
    gateway.send_result(gateway.list_commands()[0], error="offline")
    run_job(delay_seconds=10)
    run_job(delay_seconds=30)

    gateway.send_result(gateway.list_commands()[0])
    run_job(delay_seconds=3600)

    assert list_command_types(session) == ["set_method_state"] * 3
    assert methods.list_methods() == []


def test_job_sends_nothing_to_a_disconnected_gateway(
    session, factory, owner_client, lock, member, membership, run_job
):
    factory.create_method(lock, member)
    owner_client.delete(f"/memberships/{membership.id}")

    run_job()

    assert list_command_types(session) == []


def test_result_for_an_earlier_state_does_not_confirm_a_removal(
    factory, owner_client, lock, gateway, methods, member, membership, run_job
):
    method = factory.create_method(lock, member)
    update_membership(owner_client, membership, accessEnd=get_current_time() + timedelta(days=1))
    run_job()
    (window_command,) = gateway.list_commands()
    owner_client.delete(f"/memberships/{membership.id}")

    gateway.send_result(window_command)
    run_job()

    assert methods.get_method(method.id)["isRemovalPending"]
    assert gateway.list_windows() == [None]


def test_deleted_method_that_the_gateway_still_reports_is_removed_again(
    factory, lock, gateway, methods, run_job
):
    method = factory.create_method(lock, status="deleted")

    gateway.report_methods(lock, [method.id])
    run_job(delay_seconds=2)

    assert methods.get_method(method.id)["isRemovalPending"]
    assert gateway.list_windows() == [None]


def test_report_that_matches_causes_no_command(session, factory, lock, gateway, run_job):
    method_ids = [factory.create_method(lock).id, uuid4()]

    gateway.report_methods(lock, method_ids)
    gateway.report_methods(lock, method_ids)
    run_job(delay_seconds=2)

    assert list_command_types(session) == []


def test_report_that_predates_an_addition_does_not_fail_it(lock, gateway, methods):
    method = methods.create_method()

    gateway.report_methods(lock, [])

    assert methods.list_methods() == [method]


def test_another_homes_gateway_changes_no_method(session, context, factory, lock, methods):
    active_method = factory.create_method(lock)
    pending_method = methods.create_method("card")
    initial_methods = methods.list_methods()
    other_home = factory.create_home()
    other_gateway = ScriptedGateway(session, context.keyring, factory.gateway_tokens[other_home.id])

    other_gateway.report_methods(lock, [uuid4()])
    other_gateway.report_methods(factory.create_lock(other_home), [uuid4(), active_method.id])
    other_gateway.send_message(
        EnrollmentProgressMessage(
            method_id=pending_method["id"], completed_scan_count=1, required_scan_count=2
        )
    )

    assert methods.list_methods() == initial_methods
