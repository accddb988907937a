"""Encodes the Matter setup codes that are printed on a simulated device."""

from stdnum import verhoeff

from porchlight.bindings.setup_codes import BASE38_ALPHABET

TEST_VENDOR_ID = 0xFFF1
BLUETOOTH_DISCOVERY_MASK = 2
BASE38_LENGTHS_BY_BYTE_COUNT = {2: 4, 3: 5}


def encode_qr_code(product_id: int, discriminator: int, passcode: int) -> str:
    bits = (
        TEST_VENDOR_ID << 3
        | product_id << 19
        | BLUETOOTH_DISCOVERY_MASK << 37
        | discriminator << 45
        | passcode << 57
    )
    payload = bits.to_bytes(11, "little")
    return "MT:" + "".join(_encode_base38(payload[index : index + 3]) for index in range(0, len(payload), 3))


def encode_manual_code(discriminator: int, passcode: int) -> str:
    high_bits, low_bits = divmod(discriminator >> 8, 4)
    digits = f"{high_bits}{low_bits << 14 | passcode & 0x3FFF:05}{passcode >> 14:04}"
    return digits + verhoeff.calc_check_digit(digits)


def _encode_base38(chunk: bytes) -> str:
    value = int.from_bytes(chunk, "little")
    length = BASE38_LENGTHS_BY_BYTE_COUNT[len(chunk)]
    return "".join(BASE38_ALPHABET[value // 38**index % 38] for index in range(length))
