"""A certificate chain shaped like Apple's, and JWS signing with it."""

import base64
from dataclasses import dataclass
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
VALID_FROM = datetime(2020, 1, 1, tzinfo=UTC)
VALID_UNTIL = datetime(2090, 1, 1, tzinfo=UTC)
DER_NULL = b"\x05\x00"


@dataclass
class Identity:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    def encode_certificate(self):
        return self.certificate.public_bytes(Encoding.DER)


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def build_key_usage(is_authority):
    return x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )


def issue_certificate(name, issuer=None, *, is_authority, oid=None, valid_until=VALID_UNTIL):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(VALID_FROM)
        .not_valid_after(valid_until)
        .add_extension(x509.BasicConstraints(is_authority, path_length=None), critical=True)
        .add_extension(build_key_usage(is_authority), critical=True)
    )
    if oid:
        extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL)
        builder = builder.add_extension(extension, critical=False)
    return Identity(key, builder.sign(issuer.key if issuer else key, hashes.SHA256()))


def issue_root():
    return issue_certificate("Test Root", is_authority=True)


def issue_chain(root, leaf_options=None, intermediate_options=None):
    """Return `[leaf, intermediate, root]`. The options override `issue_certificate`'s."""
    options = {"is_authority": True, "oid": INTERMEDIATE_OID} | (intermediate_options or {})
    intermediate = issue_certificate("Test Intermediate", root, **options)
    options = {"is_authority": False, "oid": LEAF_OID} | (leaf_options or {})
    return [issue_certificate("Test Signing", intermediate, **options), intermediate, root]


def sign_payload(payload, chain, key=None, algorithm="ES256"):
    x5c = [base64.b64encode(identity.encode_certificate()).decode() for identity in chain]
    return jwt.encode(payload, key or chain[0].key, algorithm, {"x5c": x5c})
