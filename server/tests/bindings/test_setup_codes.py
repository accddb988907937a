import pytest
from stdnum import verhoeff

from dev.simulator.setup_codes import encode_manual_code, encode_qr_code
from porchlight.bindings.setup_codes import InvalidSetupCodeError, parse_setup_code
from tests.bindings.support import MANUAL_CODE, QR_CODE


def append_check_digit(digits):
    return digits + verhoeff.calc_check_digit(digits)


# From the tests of the Matter SDK and matter.js, and the documentation of matter-server.
@pytest.mark.parametrize(
    ("text", "expected_fields"),
    [
        ("MT:M5L90MP500K64J00000", (12, 1, 128 >> 8, 2048)),
        ("MT:YNJV7VSC00CMVH7SR00", (9050, 65279, 2976 >> 8, 34567890)),
        ("MT:YNJV7VSC00CMVH7E4810AK00", (9050, 65279, 2976 >> 8, 34567890)),
        ("MT:Y.K90AFN00KA0648G00", (65521, 32768, 3840 >> 8, 20202021)),
        ("26318621095", (None, None, 11, 34567890)),
        ("01127614316", (None, None, 0, 23456780)),
        ("1604-371-4310", (None, None, 7, 23456789)),
        ("641286075300001000016", (1, 1, 10, 12345670)),
    ],
)
def test_published_vector_is_decoded(text, expected_fields):
    code = parse_setup_code(text)

    assert (code.vendor_id, code.product_id, code.short_discriminator, code.passcode) == expected_fields


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        (" 3497-011-2332\n", MANUAL_CODE),
        ("3497 011 2332", MANUAL_CODE),
        ("3497.011.2332", MANUAL_CODE),
        ("3497\u2013011\u20112332\u200b", MANUAL_CODE),
        ("".join(chr(0xFF10 + int(digit)) for digit in MANUAL_CODE), MANUAL_CODE),
        ("".join(chr(0x0660 + int(digit)) for digit in MANUAL_CODE), MANUAL_CODE),
        ("3497\u2212011\u30fc2332", MANUAL_CODE),
        (QR_CODE.lower(), QR_CODE),
        (" MT: \u201324J0 AFN00 KA064 8G00\n", QR_CODE),
        (f"{QR_CODE}*YNJV7VSC00CMVH7SR00", QR_CODE),
    ],
)
def test_typed_code_is_normalized(text, expected_text):
    assert parse_setup_code(text).text == expected_text


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("34970112333", id="check digit"),
        pytest.param("01120767810", id="trivial passcode in a manual code"),
        pytest.param("MT:M5L90MP500W-GT68D20", id="trivial passcode in a QR code"),
        pytest.param(encode_manual_code(0, 0), id="zero passcode"),
        pytest.param(encode_manual_code(0, 99_999_999), id="eight nines"),
        pytest.param(encode_qr_code(1, 0, 100_000_000), id="nine-digit passcode"),
        pytest.param(append_check_digit("8497011233"), id="manual version"),
        pytest.param(append_check_digit("7497011233"), id="product flag without ids"),
        pytest.param(append_check_digit("34970112330000100001"), id="ids without product flag"),
        pytest.param(append_check_digit("3999991233"), id="manual chunk overflow"),
        pytest.param("MT:N5L90MP500K64J00000", id="QR version"),
        pytest.param("MT:M5L90MP500K64J0", id="short payload"),
        pytest.param("MT:M5L90MP500K64J0000", id="chunk length"),
        pytest.param("MT:.....MP500K64J00000", id="QR chunk overflow"),
        pytest.param("MT:M5L90MP500K64J0000\0", id="alphabet"),
        "MT:",
        " ",
        "https://example.com/manual",
        "WIFI:S:Home;T:WPA;P:34970112332;;",
    ],
)
def test_invalid_code_is_rejected(text):
    with pytest.raises(InvalidSetupCodeError):
        parse_setup_code(text)


def test_error_for_a_missing_digit_states_the_digit_count():
    with pytest.raises(InvalidSetupCodeError) as error:
        parse_setup_code("3497-011-233")

    assert error.value.message == "A device code has 11 or 21 digits. This one has 10."


@pytest.mark.parametrize("text", [encode_qr_code(1, 0xB0C, 20202021), encode_manual_code(0xB0C, 20202021)])
def test_code_of_a_simulated_device_is_decoded(text):
    code = parse_setup_code(text)

    assert (code.short_discriminator, code.passcode) == (0xB, 20202021)
