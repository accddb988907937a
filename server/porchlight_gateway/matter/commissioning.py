"""Adds nodes to the fabric, and removes whatever an abandoned attempt leaves in Matter Server."""

import asyncio
import logging
from collections.abc import Callable
from uuid import uuid4

from porchlight_gateway.driver import CommissionedDevice, DeviceError
from porchlight_gateway.matter.connection import MatterError
from porchlight_gateway.matter.fabric import Fabric
from porchlight_gateway.matter.messages import NodeDetails, ParsedSetupCode, StoredCredentials
from porchlight_gateway.matter.node import MatterNode
from porchlight_gateway.protocol.bindings import CommissioningStage
from porchlight_gateway.protocol.commands import CommissionAction, DeviceErrorCode

DISCOVERY_TIMEOUT_SECONDS = 20
WIFI_ENTRY_PREFIX = "porchlight-"
IP_NETWORK_DISCOVERY_FLAG = 4
ERROR_CODES_BY_REASON: dict[str | None, DeviceErrorCode] = {
    "invalid-payload": "wrong_setup_code",
    "passcode-mismatch": "wrong_setup_code",
    "not-discovered": "device_not_found",
    "timeout": "device_not_found",
    "attestation-rejected": "unsupported",
}
# Matter Server discards the device's Wi-Fi status, so only the text tells. The first match wins.
ERROR_CODES_BY_DETAILS: dict[str, DeviceErrorCode] = {
    "network not found in scan results": "network_not_found",
    "failed to connect to WiFi network": "wrong_wifi_password",
}

logger = logging.getLogger(__name__)


class NodeCommissioner:
    def __init__(self, fabric: Fabric) -> None:
        self._fabric = fabric
        self._connection = fabric.connection
        # Each running attempt's id, which is also the id of its Wi-Fi entry.
        self._attempt_ids: set[str] = set()
        self._removal_mutex = asyncio.Lock()

    async def commission_device(
        self, action: CommissionAction, report_stage: Callable[[CommissioningStage], None]
    ) -> CommissionedDevice:
        """Matter Server continues after a cancellation. The node then stays unregistered and is removed."""
        attempt_id = f"{WIFI_ENTRY_PREFIX}{uuid4()}"
        self._attempt_ids.add(attempt_id)
        try:
            node = await self._commission_node(action, attempt_id)
            report_stage("configuring")
            lock = self._fabric.locks.get(node.node_id)
            event_cursor = (await lock.events.read_page(None)).cursor if lock else None
            self._fabric.register_node(node)
            return CommissionedDevice(node.record.hardware_id, node.attributes.device_type, event_cursor)
        finally:
            self._attempt_ids.remove(attempt_id)
            self.start_cleanup()

    def start_cleanup(self) -> None:
        self._fabric.tasks.start_task(self._remove_wifi_entries())
        self.start_node_removals()

    def start_node_removals(self) -> None:
        """Unpair the unregistered nodes, unless one of them can belong to a running attempt."""
        if self._attempt_ids or not self._fabric.is_loaded:
            return
        for node in self._fabric.nodes.values():
            if not node.is_registered and node.is_online:
                self._fabric.tasks.start_task(self.remove_node(node))

    async def remove_node(self, node: MatterNode) -> None:
        """Leave an unreachable node for later: Matter Server would forget it without unpairing it."""
        async with self._removal_mutex:
            if node.node_id not in self._fabric.nodes:
                return
            try:
                await node.probe_state()
                await self._connection.send_command("remove_node", node_id=node.node_id)
            except (DeviceError, MatterError, TimeoutError) as error:
                logger.warning("Postponed the removal of node %d: %r", node.node_id, error)

    async def _commission_node(self, action: CommissionAction, attempt_id: str) -> MatterNode:
        # Wi-Fi credentials reach a device only over Bluetooth, and Matter Server rejects an empty password.
        sends_wifi_credentials = bool(self._connection.server_info.bluetooth_enabled and action.wifi_password)
        try:
            if sends_wifi_credentials:
                await self._connection.send_command(
                    "set_wifi_credentials",
                    id=attempt_id,
                    ssid=action.wifi_ssid,
                    credentials=action.wifi_password,
                )
            result = await self._connection.send_command(
                "commission_with_code",
                code=action.setup_code,
                discovery_timeout_s=DISCOVERY_TIMEOUT_SECONDS,
                **({"wifi_credentials_id": attempt_id} if sends_wifi_credentials else {"network_only": True}),
            )
        except MatterError as error:
            error_code = _map_commissioning_error(error)
            # `details` can quote the setup code, so it is not logged.
            logger.warning("Commissioning failed with reason %s (%s)", error.response.reason, error_code)
            if error_code == "device_not_found" and not sends_wifi_credentials:
                error_code = await self._diagnose_failed_discovery(action)
            raise DeviceError(error_code) from None
        details = NodeDetails.model_validate(result)
        return self._fabric.apply_node_details(details)

    async def _diagnose_failed_discovery(self, action: CommissionAction) -> DeviceErrorCode:
        """A QR code says whether its device can be on the network before it is commissioned."""
        try:
            result = await self._connection.send_command("parse_onboarding_payload", code=action.setup_code)
        except MatterError:
            # An unhandled MatterError is logged with its `details`.
            return "device_not_found"
        payloads = ParsedSetupCode.model_validate(result).payloads
        if not payloads or payloads[0].discovery_capabilities & IP_NETWORK_DISCOVERY_FLAG:
            return "device_not_found"
        if not self._connection.server_info.bluetooth_enabled:
            logger.warning("The device needs Matter Server's --bluetooth-adapter option")
            return "no_bluetooth"
        return "wifi_required" if action.wifi_ssid is None else "open_network"

    async def _remove_wifi_entries(self) -> None:
        result = await self._connection.send_command("get_all_credentials")
        for entry in StoredCredentials.model_validate(result).wifi:
            if entry.id.startswith(WIFI_ENTRY_PREFIX) and entry.id not in self._attempt_ids:
                await self._connection.send_command("remove_wifi_credentials", id=entry.id)


def _map_commissioning_error(error: MatterError) -> DeviceErrorCode:
    for text, error_code in ERROR_CODES_BY_DETAILS.items():
        if text in error.response.details:
            return error_code
    return ERROR_CODES_BY_REASON.get(error.response.reason, "refused")
