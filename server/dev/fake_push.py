from pathlib import Path
from uuid import UUID

from dev.json_lines import append_record, read_records
from porchlight.notifications.push import PushSender


class FakePushSender:
    """Records notifications in a file, so that every dev process sees them, and passes them to `relay`."""

    def __init__(self, state_directory: Path, relay: PushSender | None = None) -> None:
        self._path = state_directory / "push-notifications.jsonl"
        self._relay = relay

    def send(self, user_id: UUID, title: str, body: str) -> None:
        append_record(self._path, {"userId": str(user_id), "title": title, "body": body})
        if self._relay is not None:
            self._relay.send(user_id, title, body)

    def list_notifications(self) -> list[dict[str, str]]:
        """Return the notifications, oldest first."""
        return read_records(self._path)
