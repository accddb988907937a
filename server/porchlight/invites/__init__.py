"""Invite codes."""
