"""The identifiers and enumerations of the Matter standard that the driver uses."""

from enum import IntEnum, IntFlag, StrEnum

LOCK_DEVICE_TYPES = frozenset({10})
# Lights, plug-in units and mounted controls that switch a load. Wall remotes (15, 259, 260) switch none.
SWITCH_DEVICE_TYPES = frozenset({256, 257, 266, 267, 271, 272})
CRITICAL_EVENT_PRIORITY = 2
START_UP_EVENT_ID = 0
JAM_ALARM_CODE = 0
DEVICE_TYPE_LIST_ATTRIBUTE = 0
ON_OFF_ATTRIBUTE = 0
BATTERY_HALF_PERCENT_ATTRIBUTE = 12
# As a user or credential index, it means all of them.
WILDCARD_INDEX = 0xFFFE


class Cluster(IntEnum):
    ON_OFF = 6
    DESCRIPTOR = 29
    BASIC_INFORMATION = 40
    POWER_SOURCE = 47
    DOOR_LOCK = 257


class RootPath(StrEnum):
    """Attributes of endpoint 0, as `endpoint/cluster/attribute`."""

    VENDOR_ID = "0/40/2"
    PRODUCT_ID = "0/40/4"
    SERIAL_NUMBER = "0/40/15"
    UNIQUE_ID = "0/40/18"
    UPTIME_SECONDS = "0/51/2"
    CURRENT_FABRIC_INDEX = "0/62/5"


class LockAttribute(IntEnum):
    LOCK_STATE = 0
    USER_CAPACITY = 17
    PIN_CAPACITY = 18
    MAX_PIN_LENGTH = 23
    MIN_PIN_LENGTH = 24
    OPERATING_MODE = 37
    REQUIRE_PIN_FOR_REMOTE_OPERATION = 51
    FEATURE_MAP = 65532


class LockFeature(IntFlag):
    PIN = 1 << 0
    RFID = 1 << 1
    FINGERPRINT = 1 << 2
    USER = 1 << 8


class LockEventId(IntEnum):
    ALARM = 0
    OPERATION = 2
    OPERATION_ERROR = 3
    USER_CHANGE = 4


class LockState(IntEnum):
    NOT_FULLY_LOCKED = 0
    LOCKED = 1
    UNLOCKED = 2
    UNLATCHED = 3


class OperatingMode(IntEnum):
    PRIVACY = 2
    PASSAGE = 4


class OperationType(IntEnum):
    UNLOCK = 1
    NON_ACCESS_USER = 2
    FORCED_USER = 3
    UNLATCH = 4


class OperationSource(IntEnum):
    MANUAL = 1
    PROPRIETARY_REMOTE = 2
    KEYPAD = 3
    REMOTE = 7
    RFID = 8
    BIOMETRIC = 9


class OperationErrorCode(IntEnum):
    INVALID_CREDENTIAL = 1
    DISABLED_USER = 2


class CredentialType(IntEnum):
    PIN = 1
    RFID = 2
    FINGERPRINT = 3
    FINGER_VEIN = 4
    FACE = 5


class LockDataType(IntEnum):
    USER = 2
    PIN = 6
    RFID = 7
    FINGERPRINT = 8
    FINGER_VEIN = 9


class DataOperation(IntEnum):
    ADD = 0
    CLEAR = 1
    MODIFY = 2


class UserStatus(IntEnum):
    ENABLED = 1
    DISABLED = 3


class CredentialStatus(IntEnum):
    SUCCESS = 0
    DUPLICATE = 2
