"""Builds the production receipt verifiers from environment variables.

A store is optional, but setting one of its variables makes the others required, so that an
incomplete configuration fails at startup and not at the first purchase.
"""

import json
import os
from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

import jwt
from cryptography import x509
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
                lambda content: jwt.Key.load(content, "ES256"),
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
    except (KeyError, TypeError, ValueError, jwt.InvalidKeyError):
        raise SystemExit(f"Invalid environment. {requirement}, but {path} is not.") from None


def _parse_service_account(content: bytes) -> ServiceAccount:
    key_file = json.loads(content)
    return ServiceAccount(
        email=key_file["client_email"],
        private_key=jwt.Key.load(key_file["private_key"], "RS256"),
        token_url=key_file["token_uri"],
    )
