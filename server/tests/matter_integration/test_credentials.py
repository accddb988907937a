from datetime import timedelta

import pytest

from porchlight.clock import get_current_time
from tests.matter_integration.home_api import poll_until

PASSWORD = "01234567"
VENDOR_PASSWORD = "975310"


@pytest.fixture
def enrollment(lock, owner, deployment):
    """A pending fingerprint for which the driver is waiting."""
    log_offset = len(deployment.read_log("gateway"))
    method = lock.create_method("fingerprint", owner)
    poll_until(lambda: "Waiting for a fingerprint" in deployment.read_log("gateway")[log_offset:])
    return method


def test_password_is_added_used_and_revoked(lock, virtual_lock, owner):
    method = lock.add_password(PASSWORD, owner)
    assert virtual_lock.attempt_unlock(PASSWORD) == "success"

    lock.delete_method(method)

    assert virtual_lock.attempt_unlock(PASSWORD) == "denied"
    assert lock.wait_for_events(2) == [("password", "success", "Alex"), ("password", "denied", None)]
    assert virtual_lock.call_operation("getUserCount") == 0


def test_password_follows_its_holders_access(api, lock, virtual_lock, factory, home):
    member = factory.create_user()
    membership_path = f"/memberships/{factory.create_membership(home, member).id}"
    api.request_json("PATCH", membership_path, {"grantedLockIds": [lock.id]})
    method = lock.add_password(PASSWORD, member)

    access_start = get_current_time() + timedelta(days=1)
    api.request_json("PATCH", membership_path, {"accessStart": access_start.isoformat()})
    poll_until(lambda: virtual_lock.attempt_unlock(PASSWORD) == "denied")
    api.request_json("PATCH", membership_path, {"accessStart": None})
    poll_until(lambda: virtual_lock.attempt_unlock(PASSWORD) == "success")
    api.request_json("DELETE", membership_path)
    lock.wait_for_method_removal(method)

    assert virtual_lock.attempt_unlock(PASSWORD) == "denied"


def test_password_enabled_in_the_vendor_app_is_disabled_again(lock, virtual_lock, factory, home):
    member = factory.create_user()
    access_start = get_current_time() + timedelta(days=1)
    factory.create_membership(home, member, granted_lock_ids=[lock.id], access_start=access_start)
    lock.add_password(PASSWORD, member)

    virtual_lock.call_operation("enableUserFromVendorApp", 1)

    poll_until(lambda: virtual_lock.call_operation("isUserDisabled", 1))
    assert virtual_lock.attempt_unlock(PASSWORD) == "denied"


def test_vendor_credential_is_listed_and_can_be_deleted(lock, virtual_lock):
    virtual_lock.call_operation("addVendorCredential", {"kind": "card", "secret": "card-1"})

    lock.delete_method(lock.wait_for_method(isExternal=True, kind="card"))

    assert virtual_lock.attempt_unlock("card-1", "card") == "denied"


def test_vendor_password_cannot_be_added_again(lock, virtual_lock, owner):
    virtual_lock.call_operation("addVendorCredential", {"kind": "password", "secret": VENDOR_PASSWORD})

    method = lock.create_method("password", owner, password=VENDOR_PASSWORD)

    assert lock.wait_for_method(id=method["id"], status="failed")["failureReason"] == "duplicate_credential"
    assert virtual_lock.attempt_unlock(VENDOR_PASSWORD) == "success"


def test_vendor_password_on_our_user_is_neither_attributed_nor_cleared(lock, virtual_lock, owner):
    method = lock.add_password(PASSWORD, owner)
    credential = {"kind": "password", "secret": VENDOR_PASSWORD, "userIndex": 1}
    virtual_lock.call_operation("addVendorCredential", credential)
    virtual_lock.attempt_unlock(VENDOR_PASSWORD)

    lock.delete_method(method)

    assert lock.wait_for_events(1) == [("password", "success", None)]
    assert virtual_lock.attempt_unlock(VENDOR_PASSWORD) == "success"
    assert virtual_lock.attempt_unlock(PASSWORD) == "denied"


def test_indexes_reused_while_the_gateway_is_down_name_nobody(deployment, lock, virtual_lock, owner):
    lock.add_password(PASSWORD, owner)
    deployment.kill_process("gateway")

    virtual_lock.attempt_unlock(PASSWORD)
    virtual_lock.call_operation("clearUserFromVendorApp", 1)
    virtual_lock.call_operation("addVendorCredential", {"kind": "password", "secret": VENDOR_PASSWORD})
    virtual_lock.attempt_unlock(VENDOR_PASSWORD)
    deployment.start_process("gateway")
    lock.wait_for_method(isExternal=True)

    assert lock.wait_for_events(2) == [("password", "success", "Alex"), ("password", "success", None)]
    assert virtual_lock.attempt_unlock(VENDOR_PASSWORD) == "success"


def test_fingerprint_enrolled_at_the_lock_names_its_holder(lock, virtual_lock, enrollment):
    virtual_lock.call_operation("addVendorCredential", {"kind": "fingerprint", "secret": "thumb"})
    lock.wait_for_method(id=enrollment["id"], status="active")
    virtual_lock.attempt_unlock("thumb", "fingerprint")

    assert lock.wait_for_events(1) == [("fingerprint", "success", "Alex")]
    assert len(lock.get_method_list()["items"]) == 1


def test_fingerprint_enrolled_after_a_cancellation_is_disabled_and_kept(lock, virtual_lock, enrollment):
    lock.delete_method(enrollment)

    virtual_lock.call_operation("addVendorCredential", {"kind": "fingerprint", "secret": "thumb"})

    lock.wait_for_method(label="Added at the lock (turned off)")
    assert virtual_lock.attempt_unlock("thumb", "fingerprint") == "denied"
    virtual_lock.call_operation("enableUserFromVendorApp", 1)
    lock.wait_for_method(label="Added at the lock")
    assert virtual_lock.attempt_unlock("thumb", "fingerprint") == "success"
