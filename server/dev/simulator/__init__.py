"""Simulated locks and switches, their driver and their control API."""
