from pathlib import Path

from dev.json_lines import append_record, read_records


class FakeMailSender:
    """Records messages in a file, so that every dev process sees them."""

    def __init__(self, state_directory: Path) -> None:
        self._path = state_directory / "mail.jsonl"

    def send(self, to: str, subject: str, body: str) -> None:
        append_record(self._path, {"to": to, "subject": subject, "body": body})

    def list_messages(self, to: str | None = None) -> list[dict[str, str]]:
        """Return the messages, oldest first."""
        return [message for message in read_records(self._path) if not to or message["to"] == to.lower()]
