"""Switch timers."""
