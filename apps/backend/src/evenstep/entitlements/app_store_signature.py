"""Verification of the JWS payloads that the App Store signs."""

from datetime import datetime
from typing import Literal

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import AwareDatetime, Base64Bytes, Field

from evenstep.entitlements.store_api import PayloadT, StorePayload
from evenstep.entitlements.verifier import InvalidReceiptError

# Apple's root also anchors certificates that developers hold. Only these two extensions
# distinguish the App Store's own signing chain.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class _Header(StorePayload):
    alg: Literal["ES256"]
    certificates: tuple[Base64Bytes, Base64Bytes, Base64Bytes] = Field(alias="x5c")


class _SigningTime(StorePayload):
    signed_date: AwareDatetime


def decode_signed_payload(
    jws: str, root_certificate: x509.Certificate, payload_type: type[PayloadT]
) -> PayloadT:
    """Return the payload of `jws` if its signature chains to `root_certificate`."""
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        header = _Header.model_validate(unverified["header"])
        signed_at = _SigningTime.model_validate(unverified["payload"]).signed_date
        public_key = _verify_chain(header, root_certificate, signed_at)
        return payload_type.model_validate(jwt.decode(jws, jwt.Key.load(public_key, "ES256")))
    except (
        ValueError,
        VerificationError,
        jwt.PyJWTError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
    ) as error:
        message = f"JWS is not a payload signed by the App Store ({type(error).__name__})"
        raise InvalidReceiptError(message) from error


def _verify_chain(
    header: _Header, root_certificate: x509.Certificate, signed_at: datetime
) -> EllipticCurvePublicKey:
    # The third certificate is the sender's own claim of a root, so it is ignored.
    leaf, intermediate = map(x509.load_der_x509_certificate, header.certificates[:2])
    chain_verifier = (
        PolicyBuilder()
        .store(Store([root_certificate]))
        .time(signed_at)
        # The default end-entity policy requires TLS extensions, which a receipt signer lacks.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    if chain_verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root_certificate]:
        raise ValueError("leaf certificate is not issued by the intermediate certificate")
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("leaf certificate has no elliptic-curve key")
    return public_key
