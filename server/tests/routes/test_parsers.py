"""Inputs that get past the first checks of the setup-code and cursor parsers."""

import struct
from base64 import urlsafe_b64encode
from datetime import UTC, datetime
from uuid import UUID

from hypothesis import example, given, settings
from hypothesis import strategies as st
from stdnum import verhoeff

from porchlight.bindings.setup_codes import (
    BASE38_ALPHABET,
    MAX_PASSCODE,
    InvalidSetupCodeError,
    parse_setup_code,
)
from porchlight.unlock_events.cursors import SortKey, encode_cursor
from tests.bindings.support import MANUAL_CODE, QR_CODE
from tests.support.invalid_values import ANY_TEXT, SEEDED_SETTINGS

CHECKSUMMED_DIGITS = st.from_regex(r"[0-9]{10}|[0-9]{20}", fullmatch=True).map(
    lambda digits: digits + verhoeff.calc_check_digit(digits)
)
MUTATED_CODES = st.builds(
    lambda code, index, text: code[:index] + text + code[index + 1 :],
    st.sampled_from([QR_CODE, MANUAL_CODE]),
    st.integers(0, len(QR_CODE)),
    ANY_TEXT | st.text(BASE38_ALPHABET, max_size=6),
)
CURSOR_BYTES = st.binary() | st.integers(-(2**63), 2**63 - 1).map(struct.Struct(">q16x").pack)


@settings(SEEDED_SETTINGS, max_examples=500)
@given(ANY_TEXT | CHECKSUMMED_DIGITS | MUTATED_CODES | st.text(BASE38_ALPHABET).map("MT:{}".format))
def test_setup_code_is_rejected_or_has_a_stable_normal_form(text):
    try:
        code = parse_setup_code(text)
    except InvalidSetupCodeError:
        return

    assert 0 < code.passcode <= MAX_PASSCODE
    assert code.text.isascii()
    assert parse_setup_code(code.text) == code


@SEEDED_SETTINGS
@given(cursor=ANY_TEXT | CURSOR_BYTES.map(lambda content: urlsafe_b64encode(content).decode()))
@example(cursor=encode_cursor(SortKey(datetime.min.replace(tzinfo=UTC), UUID(int=0))))
@example(cursor=encode_cursor(SortKey(datetime.max.replace(tzinfo=UTC), UUID(int=0))))
def test_cursor_is_rejected_or_selects_a_page(owner_client, home, cursor):
    query = {"cursor": cursor.encode(errors="surrogatepass")}

    response = owner_client.get(f"/homes/{home.id}/events", query_string=query)

    assert (response.status_code, list(response.json.get("fields", []))) in [(200, []), (422, ["cursor"])]
