import secrets

from porchlight.crypto import Keyring

CODE_LENGTH = 6
# Omits 0, O, 1, I and L, and the letters B, G, S, V and Z, which resemble 8, 6, 5, U and 2.
CODE_ALPHABET = "23456789ACDEFHJKMNPQRTUWXY"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def hash_code(keyring: Keyring, code: str) -> str:
    return keyring.hash_secret("invite-code", code)
