import pytest

from porchlight.config import SmtpSettings, load_settings


@pytest.fixture(autouse=True)
def _set_smtp_environment(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "localhost")
    monkeypatch.setenv("SMTP_FROM", "Porchlight <hello@example.com>")


def test_sender_may_have_a_display_name():
    assert load_settings(SmtpSettings).smtp_from == "Porchlight <hello@example.com>"


@pytest.mark.parametrize(
    ("name", "value"),
    [("SMTP_PORT", "70000"), ("SMTP_FROM", "Porchlight"), ("SMTP_FROM", ""), ("SMTP_USERNAME", "jürgen")],
)
def test_invalid_variable_is_named_at_startup(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        load_settings(SmtpSettings)


def test_error_for_an_invalid_password_omits_its_value(monkeypatch):
    monkeypatch.setenv("SMTP_PASSWORD", "pässword")

    with pytest.raises(SystemExit, match="SMTP_PASSWORD") as exit_info:
        load_settings(SmtpSettings)

    assert "pässword" not in str(exit_info.value)
