import os
import subprocess
import sys
from importlib.resources import files

import pytest

PRINT_OFFSETS_SCRIPT = """
import datetime, zoneinfo, pendulum, {module_name}

for zone_class in (zoneinfo.ZoneInfo, pendulum.Timezone):
    print(zone_class("Europe/Berlin").utcoffset(datetime.datetime(2020, 1, 1)))
"""


@pytest.mark.parametrize("module_name", ["app", "realtime.server", "scheduler"])
def test_process_ignores_the_time_zone_rules_of_the_host(tmp_path, module_name):
    (tmp_path / "Europe").mkdir()
    (tmp_path / "Europe/Berlin").write_bytes((files("tzdata") / "zoneinfo/UTC").read_bytes())

    output = subprocess.check_output(
        [sys.executable, "-c", PRINT_OFFSETS_SCRIPT.format(module_name=f"porchlight.{module_name}")],
        env=os.environ | {"PYTHONTZPATH": str(tmp_path)},
        text=True,
    )

    assert output.split() == ["1:00:00", "1:00:00"]
