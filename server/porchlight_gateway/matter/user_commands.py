"""The Door Lock cluster's commands for users and credentials."""

import base64

from pydantic import JsonValue

from porchlight_gateway.driver import DeviceError
from porchlight_gateway.matter.clusters import Cluster, CredentialStatus, DataOperation, UserStatus
from porchlight_gateway.matter.lock_node import LockNode
from porchlight_gateway.matter.messages import (
    Credential,
    CredentialStatusResult,
    LockUser,
    SetCredentialResult,
)


async def get_user(node: LockNode, user_index: int) -> LockUser:
    return LockUser.model_validate(await _invoke_command(node, "getUser", userIndex=user_index))


async def list_users(node: LockNode) -> list[LockUser]:
    """Return index 1, which may be free, and every occupied index."""
    users = [await get_user(node, 1)]
    while (next_index := users[-1].next_user_index or 0) > users[-1].user_index:
        users.append(await get_user(node, next_index))
    return users


async def is_index_free(node: LockNode, credential: Credential) -> bool:
    result = await _invoke_command(node, "getCredentialStatus", credential=credential.model_dump())
    return not CredentialStatusResult.model_validate(result).credential_exists


async def add_pin_user(node: LockNode, credential: Credential, pin: str, *, enabled: bool) -> int | None:
    """Create a user with `pin` in one command, and return the index that the lock chose for it."""
    response = await _invoke_command(
        node,
        "setCredential",
        operationType=DataOperation.ADD,
        credential=credential.model_dump(),
        # Plain digits are valid base64 too, and would be stored as a different PIN.
        credentialData=base64.b64encode(pin.encode()).decode(),
        userIndex=None,
        userStatus=_get_user_status(enabled),
        userType=None,
    )
    result = SetCredentialResult.model_validate(response)
    if result.status != CredentialStatus.SUCCESS:
        raise DeviceError(
            "duplicate_credential" if result.status == CredentialStatus.DUPLICATE else "refused"
        )
    return result.user_index


async def set_user_enabled(node: LockNode, user: LockUser, *, enabled: bool) -> None:
    user_status = _get_user_status(enabled)
    if user.user_status != user_status:
        await _invoke_command(
            node,
            "setUser",
            operationType=DataOperation.MODIFY,
            userIndex=user.user_index,
            userName=None,
            userUniqueId=None,
            userStatus=user_status,
            userType=None,
            credentialRule=None,
        )


async def clear_credential(node: LockNode, credential: Credential) -> None:
    await _invoke_command(node, "clearCredential", credential=credential.model_dump())


async def clear_own_user_if_empty(node: LockNode, user_index: int) -> None:
    """The standard deletes a user with its last credential, but some locks keep it."""
    user = await get_user(node, user_index)
    if user.user_status and not user.credentials and user.creator_fabric_index == node.fabric_index:
        await _invoke_command(node, "clearUser", userIndex=user_index)


def _get_user_status(enabled: bool) -> UserStatus:
    return UserStatus.ENABLED if enabled else UserStatus.DISABLED


async def _invoke_command(node: LockNode, command_name: str, **payload: object) -> JsonValue:
    return await node.invoke_command(Cluster.DOOR_LOCK, command_name, payload)
