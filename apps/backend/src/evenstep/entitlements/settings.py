"""Builds the production receipt verifiers from environment variables.

A store is optional, but setting one of its variables makes the others required, so that an
incomplete configuration fails at startup and not at the first purchase.
"""

import json
import os
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.asymmetric.rsa import RSAPrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import FilePath
from pydantic_settings import BaseSettings

from evenstep.entitlements.app_store import AppStoreVerifier
from evenstep.entitlements.play_store import PlayStoreVerifier
from evenstep.entitlements.service_account import ServiceAccount
from evenstep.entitlements.verifier import ReceiptVerifier, Store
from evenstep.settings import load_settings

ParsedT = TypeVar("ParsedT")


class StoreSettings(BaseSettings):
    premium_product_ids: str = "evenstep.premium.monthly,evenstep.premium.yearly"

    def get_product_ids(self) -> frozenset[str]:
        return frozenset(self.premium_product_ids.replace(",", " ").split())


class AppStoreSettings(StoreSettings):
    app_store_bundle_id: str
    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key_file: FilePath
    app_store_root_certificate_file: FilePath
    app_store_api_url: str = "https://api.storekit.apple.com"
    app_store_sandbox_api_url: str = "https://api.storekit-sandbox.apple.com"

    def create_verifier(self) -> AppStoreVerifier:
        return AppStoreVerifier(
            bundle_id=self.app_store_bundle_id,
            product_ids=self.get_product_ids(),
            root_certificate=_load_file(
                self.app_store_root_certificate_file,
                x509.load_der_x509_certificate,
                "APP_STORE_ROOT_CERTIFICATE_FILE must be a DER certificate (.cer)",
            ),
            issuer_id=self.app_store_issuer_id,
            key_id=self.app_store_key_id,
            private_key=_load_file(
                self.app_store_private_key_file,
                _parse_app_store_key,
                "APP_STORE_PRIVATE_KEY_FILE must be an elliptic-curve key in ASCII PEM (.p8)",
            ),
            production_url=self.app_store_api_url,
            sandbox_url=self.app_store_sandbox_api_url,
        )


class PlayStoreSettings(StoreSettings):
    play_store_package_name: str
    play_store_service_account_file: FilePath
    play_store_api_url: str = "https://androidpublisher.googleapis.com"

    def create_verifier(self) -> PlayStoreVerifier:
        return PlayStoreVerifier(
            package_name=self.play_store_package_name,
            product_ids=self.get_product_ids(),
            service_account=_load_file(
                self.play_store_service_account_file,
                _parse_service_account,
                "PLAY_STORE_SERVICE_ACCOUNT_FILE must be a service account's JSON key",
            ),
            api_url=self.play_store_api_url,
        )


def create_receipt_verifiers() -> dict[Store, ReceiptVerifier]:
    """Return a verifier for each store that the environment configures."""
    verifiers: dict[Store, ReceiptVerifier] = {}
    if _has_variable_with_prefix("APP_STORE_"):
        verifiers[Store.APP_STORE] = load_settings(AppStoreSettings).create_verifier()
    if _has_variable_with_prefix("PLAY_STORE_"):
        verifiers[Store.PLAY_STORE] = load_settings(PlayStoreSettings).create_verifier()
    return verifiers


def _has_variable_with_prefix(prefix: str) -> bool:
    return any(name.startswith(prefix) and value for name, value in os.environ.items())


def _load_file(path: Path, parse: Callable[[bytes], ParsedT], requirement: str) -> ParsedT:
    try:
        return parse(path.read_bytes())
    except (KeyError, TypeError, ValueError):
        raise SystemExit(f"Invalid environment. {requirement}, but {path} is not.") from None


def _parse_app_store_key(content: bytes) -> EllipticCurvePrivateKey:
    private_key = load_pem_private_key(content, password=None)
    if not isinstance(private_key, EllipticCurvePrivateKey):
        raise TypeError(f"key is a {type(private_key).__name__}")
    return private_key


def _parse_service_account(content: bytes) -> ServiceAccount:
    key_file = json.loads(content)
    private_key = load_pem_private_key(key_file["private_key"].encode(), password=None)
    if not isinstance(private_key, RSAPrivateKey):
        raise TypeError(f"private_key is a {type(private_key).__name__}")
    return ServiceAccount(
        email=key_file["client_email"], private_key=private_key, token_url=key_file["token_uri"]
    )
