"""A generated certificate chain with the structure of the App Store's signing chain."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
VALIDITY = timedelta(days=365)
CA_KEY_USAGE = x509.KeyUsage(
    key_cert_sign=True,
    crl_sign=True,
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    encipher_only=False,
    decipher_only=False,
)


def convert_to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


class Signer:
    def __init__(self, name, *, valid_at, issuer=None, oid=None, is_ca=True):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        issuer = issuer or self
        authority_key = x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key())
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(valid_at - VALIDITY)
            .not_valid_after(valid_at + VALIDITY)
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
            .add_extension(authority_key, critical=False)
        )
        if is_ca:
            builder = builder.add_extension(CA_KEY_USAGE, critical=True)
        if oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        self.certificate = builder.sign(issuer.key, hashes.SHA256())


class CertificateChain:
    def __init__(self, *, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, valid_at=None):
        valid_at = valid_at or datetime.now(UTC)
        self.root = Signer("Test root", valid_at=valid_at)
        self.intermediate = Signer(
            "Test intermediate", valid_at=valid_at, issuer=self.root, oid=intermediate_oid
        )
        self.leaf = Signer(
            "Test leaf", valid_at=valid_at, issuer=self.intermediate, oid=leaf_oid, is_ca=False
        )

    def sign_payload(self, payload, *, signed_at=None, signers=None):
        certificates = [
            b64encode(signer.certificate.public_bytes(Encoding.DER)).decode()
            for signer in signers or (self.leaf, self.intermediate, self.root)
        ]
        claims = {"signedDate": convert_to_milliseconds(signed_at or datetime.now(UTC)), **payload}
        return jwt.encode(
            claims, jwt.Key.load(self.leaf.key, "ES256"), headers={"x5c": certificates}
        )
