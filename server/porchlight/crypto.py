"""Tokens, keyed hashes and encryption."""

import base64
import hashlib
import hmac
import secrets

from cryptography.fernet import Fernet


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """Hash a random token. Its 256 bits of entropy make a key unnecessary."""
    return hashlib.sha256(token.encode()).hexdigest()


class Keyring:
    """Keys derived from the SECRET_KEY setting."""

    def __init__(self, secret_key: str) -> None:
        self._secret_key = secret_key.encode()
        self._fernet = Fernet(base64.urlsafe_b64encode(self._derive_key("encryption")))

    def hash_secret(self, scope: str, secret: str) -> str:
        """Hash a low-entropy `secret`. Hashes are comparable only within one `scope`."""
        return hmac.digest(self._derive_key(f"hash:{scope}"), secret.encode(), "sha256").hex()

    def encrypt_text(self, plaintext: str) -> str:
        return self._fernet.encrypt(plaintext.encode()).decode()

    def decrypt_text(self, ciphertext: str) -> str:
        return self._fernet.decrypt(ciphertext).decode()

    def _derive_key(self, purpose: str) -> bytes:
        return hmac.digest(self._secret_key, purpose.encode(), "sha256")
