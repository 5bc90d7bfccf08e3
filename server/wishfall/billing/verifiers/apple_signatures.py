"""Verification of the JWS objects that the App Store signs."""

from base64 import b64decode
from datetime import datetime
from typing import Annotated, TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import AwareDatetime, BaseModel, Field

from wishfall.billing.errors import PurchaseRefusedError
from wishfall.billing.verifiers.store_api import StoreModel

ALGORITHM = "ES256"
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
DEVELOPER_RELATIONS_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class SignedPayload(StoreModel):
    signed_date: AwareDatetime


class _Header(BaseModel):
    x5c: Annotated[list[str], Field(min_length=3, max_length=3)]


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def decode_signed_payload(jws: str, root: x509.Certificate, model: type[PayloadT]) -> PayloadT:
    """Return the payload of `jws` if Apple's receipt-signing certificate under `root` signed it."""
    try:
        header = _Header.model_validate(jwt.get_unverified_header(jws))
        payload = model.model_validate(jwt.decode(jws, options={"verify_signature": False}))
        # The third certificate is the sender's own claim of a root, so it is ignored.
        leaf, intermediate = (x509.load_der_x509_certificate(b64decode(c)) for c in header.x5c[:2])
        signing_key = verify_chain(leaf, intermediate, root, payload.signed_date)
        jwt.decode(jws, signing_key, algorithms=[ALGORITHM])
    except (jwt.PyJWTError, ValueError, VerificationError, x509.InvalidVersion) as error:
        raise PurchaseRefusedError(f"Invalid signed data: {type(error).__name__}") from error
    return payload


def verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate, time: datetime
) -> EllipticCurvePublicKey:
    """Return the key of `leaf`, given a chain to `root` that was valid at `time`."""
    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(time)
        # The leaf is not a TLS certificate; Apple's own extension states its purpose instead.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    chain = verifier.verify(leaf, [intermediate]).chain
    _require_extension(chain[0], RECEIPT_SIGNING_OID)
    _require_extension(chain[1], DEVELOPER_RELATIONS_OID)
    key = leaf.public_key()
    if not isinstance(key, EllipticCurvePublicKey):
        raise PurchaseRefusedError("The leaf certificate has no elliptic-curve key")
    return key


def _require_extension(certificate: x509.Certificate, oid: x509.ObjectIdentifier) -> None:
    if all(extension.oid != oid for extension in certificate.extensions):
        raise PurchaseRefusedError(f"A certificate lacks the extension {oid.dotted_string}")
