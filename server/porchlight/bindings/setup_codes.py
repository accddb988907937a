"""Parses Matter setup codes: the `MT:` QR text and the 11- or 21-digit manual code."""

import re
from dataclasses import dataclass, field

from stdnum import verhoeff

from porchlight.crypto import Keyring
from porchlight.errors import InvalidFieldError
from porchlight.unicode_text import fold_code

QR_PREFIX = "MT:"
QR_PAYLOAD_SEPARATOR = "*"
QR_PAYLOAD_BYTE_COUNT = 11
BASE38_ALPHABET = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ-."
BASE38_BYTE_COUNTS_BY_LENGTH = {5: 3, 4: 2, 2: 1}

MAX_PASSCODE = 99_999_998
TRIVIAL_PASSCODES = {*range(0, MAX_PASSCODE, 11_111_111), 12_345_678, 87_654_321}


class InvalidSetupCodeError(InvalidFieldError):
    def __init__(self, message: str = "This is not a device code") -> None:
        super().__init__("setupCode", message, "invalid_setup_code")


@dataclass(frozen=True)
class SetupCode:
    # The form that a driver receives: one upper-case QR payload, or digits only.
    text: str = field(repr=False)
    passcode: int = field(repr=False)
    # The top 4 of the discriminator's 12 bits. A manual code holds no more.
    short_discriminator: int
    vendor_id: int | None
    product_id: int | None


def parse_setup_code(text: str) -> SetupCode:
    """Accept either form in any letter case and with any spacing, or raise InvalidSetupCodeError."""
    folded_text = fold_code(text)
    if folded_text.startswith(QR_PREFIX):
        code = _parse_qr_code(folded_text.partition(QR_PAYLOAD_SEPARATOR)[0])
    else:
        code = _parse_manual_code(re.sub("[-.]", "", folded_text))
    if code.passcode > MAX_PASSCODE or code.passcode in TRIVIAL_PASSCODES:
        raise InvalidSetupCodeError
    return code


def hash_setup_code(keyring: Keyring, code: SetupCode) -> str:
    """Return a hash that is equal for the QR form and the manual form of one code."""
    return keyring.hash_secret("setup-code", f"{code.short_discriminator}:{code.passcode}")


def _parse_qr_code(text: str) -> SetupCode:
    payload = _decode_base38(text.removeprefix(QR_PREFIX))
    bits = int.from_bytes(payload[:QR_PAYLOAD_BYTE_COUNT], "little")

    def read_bits(offset: int, width: int) -> int:
        return (bits >> offset) & ((1 << width) - 1)

    version = read_bits(0, 3)
    if len(payload) < QR_PAYLOAD_BYTE_COUNT or version != 0:
        raise InvalidSetupCodeError
    return SetupCode(
        text=text,
        passcode=read_bits(57, 27),
        short_discriminator=read_bits(53, 4),
        vendor_id=read_bits(3, 16),
        product_id=read_bits(19, 16),
    )


def _decode_base38(text: str) -> bytes:
    payload = b""
    for start_index in range(0, len(text), 5):
        chunk = text[start_index : start_index + 5]
        try:
            value = sum(BASE38_ALPHABET.index(digit) * 38**index for index, digit in enumerate(chunk))
            payload += value.to_bytes(BASE38_BYTE_COUNTS_BY_LENGTH[len(chunk)], "little")
        except (ValueError, KeyError, OverflowError):
            raise InvalidSetupCodeError from None
    return payload


def _parse_manual_code(digits: str) -> SetupCode:
    if not re.fullmatch("[0-9]+", digits):
        raise InvalidSetupCodeError
    if len(digits) not in (11, 21):
        raise InvalidSetupCodeError(f"A device code has 11 or 21 digits. This one has {len(digits)}.")
    if not verhoeff.is_valid(digits):
        raise InvalidSetupCodeError("This is not a device code. Check each digit.")
    # The first digit holds a version bit, a flag for the vendor and product ids, and 2 discriminator bits.
    flags, discriminator_high_bits = divmod(int(digits[0]), 4)
    discriminator_low_bits, passcode_low_bits = divmod(int(digits[1:6]), 1 << 14)
    has_product_ids = len(digits) == 21
    if flags != int(has_product_ids) or discriminator_low_bits > 3:
        raise InvalidSetupCodeError
    return SetupCode(
        text=digits,
        passcode=int(digits[6:10]) << 14 | passcode_low_bits,
        short_discriminator=discriminator_high_bits << 2 | discriminator_low_bits,
        vendor_id=int(digits[10:15]) if has_product_ids else None,
        product_id=int(digits[15:20]) if has_product_ids else None,
    )
