"""Devices and their reported state."""
