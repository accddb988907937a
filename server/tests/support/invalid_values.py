"""Values that break parsers, PostgreSQL types or date arithmetic."""

from functools import reduce

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st


def create_nested_list(depth):
    return reduce(lambda value, _: [value], range(depth), 0)


INVALID_VALUES = [
    *(None, True, 1.5, {}, {"\0": None}, [], [None], ["\0"], [2**63]),
    *("", " ", "\0", "a\0b", "\ud800", "a\r\nb", "%_\\'{0}", "²٣", "ß" * 30, "9" * 5000),
    *(0, -1, 2**31, 2**63, -(2**63) - 1, 10**400, 1e308, float("inf"), float("nan")),
    *("0000-00-00", "0001-01-01", "1900-01-01", "2199-12-31", "2999-12-31", "9999-12-31", "24:00"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999-23:59", "2030-01-01T00:00:00"),
    # The JSON parser accepts the first depth and rejects the second.
    *(create_nested_list(150), create_nested_list(300)),
]

# Unlike the default alphabet, this includes surrogates.
ANY_TEXT = st.text(st.characters() | st.characters(categories=["Cc", "Cf", "Cs", "Nd", "No", "Zs"]))
ANY_JSON_VALUE = st.recursive(
    st.one_of(
        ANY_TEXT,
        st.integers(),
        st.floats(),
        st.uuids().map(str),
        st.dates().map(str),
        st.builds("{}{}".format, st.datetimes(), st.sampled_from(["Z", "+23:59", "-23:59"])),
    ),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(ANY_TEXT, values, max_size=3),
    max_leaves=4,
)

SEEDED_SETTINGS = settings(derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
