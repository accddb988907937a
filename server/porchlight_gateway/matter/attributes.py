"""Maps a node's attributes to its identity, type, capabilities and state."""

import hashlib
import re

from pydantic import JsonValue

from porchlight_gateway.matter.clusters import (
    BATTERY_HALF_PERCENT_ATTRIBUTE,
    DEVICE_TYPE_LIST_ATTRIBUTE,
    LOCK_DEVICE_TYPES,
    ON_OFF_ATTRIBUTE,
    SWITCH_DEVICE_TYPES,
    Cluster,
    LockAttribute,
    LockFeature,
    LockState,
    OperatingMode,
    RootPath,
)
from porchlight_gateway.matter.messages import NodeDetails
from porchlight_gateway.protocol.base import Bolt, DeviceType, LockMode, MethodKind
from porchlight_gateway.protocol.state import DeviceState, LockCapabilities

MATTER_DEVICE_TYPES: dict[DeviceType, frozenset[int]] = {
    "lock": LOCK_DEVICE_TYPES,
    "switch": SWITCH_DEVICE_TYPES,
}
BOLTS: dict[int | None, Bolt] = {
    LockState.NOT_FULLY_LOCKED: "unlocked",
    LockState.LOCKED: "locked",
    LockState.UNLOCKED: "unlocked",
    LockState.UNLATCHED: "unlocked",
}
MODES: dict[int | None, LockMode] = {OperatingMode.PRIVACY: "deadbolt", OperatingMode.PASSAGE: "alwaysOpen"}
METHOD_FEATURES: dict[MethodKind, LockFeature] = {
    "fingerprint": LockFeature.USER | LockFeature.FINGERPRINT,
    "password": LockFeature.USER | LockFeature.PIN,
    "card": LockFeature.USER | LockFeature.RFID,
}
LOCK_STATE_ATTRIBUTES = (
    LockAttribute.LOCK_STATE,
    LockAttribute.OPERATING_MODE,
    LockAttribute.REQUIRE_PIN_FOR_REMOTE_OPERATION,
)


class NodeAttributes:
    """The attribute cache of one node. The device is the node's first lock, or else its first load."""

    def __init__(self, details: NodeDetails) -> None:
        self.values = details.attributes
        # A bridge's endpoints change, so its first lock could later be a different door.
        self.device_type, self.endpoint_id = (None, 0) if details.is_bridge else self._find_device()

    def get_integer(self, path: str) -> int | None:
        value = self.values.get(path)
        return value if isinstance(value, int) else None

    def get_lock_attribute(self, attribute: LockAttribute) -> int | None:
        return self.get_integer(self._build_path(Cluster.DOOR_LOCK, attribute))

    def list_state_paths(self) -> list[str]:
        """Return the attributes that a live read refreshes."""
        if self.device_type == "lock":
            return [self._build_path(Cluster.DOOR_LOCK, attribute) for attribute in LOCK_STATE_ATTRIBUTES]
        return [self._build_path(Cluster.ON_OFF, ON_OFF_ATTRIBUTE)]

    def derive_hardware_id(self, node_key: str) -> str:
        """Only the serial number, which is optional, survives a factory reset."""
        serial_number, unique_id = (
            str(self.values.get(path) or "").strip() for path in (RootPath.SERIAL_NUMBER, RootPath.UNIQUE_ID)
        )
        identifier = serial_number or unique_id or node_key
        if not re.fullmatch(r"[ -~]{1,64}", identifier):
            identifier = hashlib.sha256(identifier.encode()).hexdigest()
        vendor_id = self.get_integer(RootPath.VENDOR_ID) or 0
        product_id = self.get_integer(RootPath.PRODUCT_ID) or 0
        return f"{vendor_id:04X}-{product_id:04X}-{identifier}"

    def build_switch_state(self, *, online: bool) -> DeviceState:
        power = self.values.get(self._build_path(Cluster.ON_OFF, ON_OFF_ATTRIBUTE))
        return DeviceState(online=online, power=power if isinstance(power, bool) else None)

    def build_lock_state(self, *, online: bool, jammed: bool) -> DeviceState:
        return DeviceState(
            online=online,
            battery=self._find_battery_percent(),
            bolt=BOLTS.get(self.get_lock_attribute(LockAttribute.LOCK_STATE)),
            mode=MODES.get(self.get_lock_attribute(LockAttribute.OPERATING_MODE), "normal"),
            jammed=jammed,
            capabilities=self.build_capabilities(),
        )

    def build_capabilities(self) -> LockCapabilities:
        features = LockFeature(self.get_lock_attribute(LockAttribute.FEATURE_MAP) or 0)
        kinds = [kind for kind, required_features in METHOD_FEATURES.items() if required_features in features]
        return LockCapabilities(
            method_kinds=kinds,
            # Matter has no command that starts a scan.
            local_enrollment_kinds=[kind for kind in kinds if kind != "password"],
            # Only a user can be disabled, so each method needs one.
            method_capacity=self.get_lock_attribute(LockAttribute.USER_CAPACITY) or 0,
            min_password_length=self.get_lock_attribute(LockAttribute.MIN_PIN_LENGTH) or 0,
            max_password_length=self.get_lock_attribute(LockAttribute.MAX_PIN_LENGTH) or 0,
        )

    def _build_path(self, cluster: Cluster, attribute: int) -> str:
        return f"{self.endpoint_id}/{cluster}/{attribute}"

    def _get_values_by_endpoint(self, cluster: Cluster, attribute: int) -> dict[int, JsonValue]:
        suffix = f"/{cluster}/{attribute}"
        endpoint_ids = sorted(int(path.removesuffix(suffix)) for path in self.values if path.endswith(suffix))
        return {endpoint_id: self.values[f"{endpoint_id}{suffix}"] for endpoint_id in endpoint_ids}

    def _find_device(self) -> tuple[DeviceType | None, int]:
        type_lists = self._get_values_by_endpoint(Cluster.DESCRIPTOR, DEVICE_TYPE_LIST_ATTRIBUTE)
        for device_type, matter_types in MATTER_DEVICE_TYPES.items():
            for endpoint_id, type_list in type_lists.items():
                entries = type_list if isinstance(type_list, list) else []
                if any(isinstance(entry, dict) and entry.get("0") in matter_types for entry in entries):
                    return device_type, endpoint_id
        return None, 0

    def _find_battery_percent(self) -> int | None:
        levels = self._get_values_by_endpoint(Cluster.POWER_SOURCE, BATTERY_HALF_PERCENT_ATTRIBUTE)
        level = levels.get(self.endpoint_id, next(iter(levels.values()), None))
        return level // 2 if isinstance(level, int) and 0 <= level <= 200 else None
