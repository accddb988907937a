"""The source of time zone rules, and the IANA time zone field type."""

import zoneinfo
from importlib.resources import files
from typing import Annotated

from pydantic import AfterValidator

from porchlight.unicode_text import simplify_text

# zoneinfo and pendulum prefer the host's files, which can be older than the app's rules. With an empty
# search path, both read the tzdata package.
zoneinfo.reset_tzpath(to=[])

# tzdata's list includes aliases such as Asia/Calcutta, and no host-specific entries such as localtime.
_NAMES_BY_LOWER_CASE = {name.lower(): name for name in (files("tzdata") / "zones").read_text().split()}


def normalize_time_zone(value: str) -> str:
    name = _NAMES_BY_LOWER_CASE.get(simplify_text(value).replace(" ", "_").lower())
    # "Factory" is tzdata's placeholder for an unconfigured zone.
    if name is None or name == "Factory":
        raise ValueError("Choose a time zone such as Europe/Berlin")
    return name


TimeZoneName = Annotated[str, AfterValidator(normalize_time_zone)]
