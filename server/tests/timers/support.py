from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select, update

from porchlight.commands.models import Command
from porchlight.commands.service import apply_command_result, expire_overdue_commands
from porchlight.devices.models import Device
from porchlight.timers.delivery import run_due_timers
from porchlight_gateway.protocol.commands import CommandMessage, CommandResultMessage

# A Friday, at 06:00 in Berlin.
START_TIME = datetime.fromisoformat("2027-01-08T05:00Z")


def create_body(**fields):
    return {"action": "on", "timeOfDay": "07:00", "repeat": "daily"} | fields


def parse_time(text):
    """Parse an ISO 8601 instant, or a time of day in Berlin on the date of START_TIME."""
    if "T" in text:
        return datetime.fromisoformat(text)
    return datetime.fromisoformat(f"{START_TIME.date()}T{text}").replace(tzinfo=ZoneInfo("Europe/Berlin"))


class TimerHarness:
    """Drives one switch's timers through the API, the scheduler's job and a controlled clock."""

    def __init__(self, clock, session_factory, keyring, client, switch):
        self.path = f"/switches/{switch.id}/timers"
        self._clock = clock
        self._session_factory = session_factory
        self._keyring = keyring
        self._client = client
        self._switch = switch

    def post_timer(self, **fields):
        return self._client.post(self.path, json=create_body(**fields))

    def create_timer(self, **fields):
        response = self.post_timer(**fields)
        assert response.status_code == 201, response.json
        return response.json

    def patch_timer(self, timer, **fields):
        return self._client.patch(f"/timers/{timer['id']}", json=fields)

    def list_timers(self):
        return self._client.get(self.path).json["items"]

    def get_timer(self, timer):
        return next(item for item in self.list_timers() if item["id"] == timer["id"])

    def get_status(self, timer):
        return self.get_timer(timer)["lastRunStatus"]

    def set_time(self, time_text):
        self._clock.move_to(parse_time(time_text).timestamp())

    def set_online(self, online):
        with self._session_factory.begin() as session:
            session.execute(update(Device).filter_by(id=self._switch.id).values(online=online))

    def run_scheduler(self, time_text):
        """Run the jobs at `time_text` with no state in memory, and return the new command messages."""
        self.set_time(time_text)
        with self._session_factory() as session:
            earlier_ids = session.scalars(select(Command.id)).all()
            expire_overdue_commands(session)
            run_due_timers(session, self._keyring)
            session.commit()
            messages = session.scalars(
                select(Command.encrypted_message).where(Command.id.not_in(earlier_ids))
            )
            return [CommandMessage.model_validate_json(self._keyring.decrypt_text(text)) for text in messages]

    def send_result(self, command, error=None):
        with self._session_factory.begin() as session:
            result = CommandResultMessage(command_id=command.id, error=error)
            apply_command_result(session, self._switch.gateway_id, result)
