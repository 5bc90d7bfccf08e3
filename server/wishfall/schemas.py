"""Base classes and field types of request and response bodies."""

from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

from wishfall.money import MAX_PRICE


def reject_nul(text: str) -> str:
    """PostgreSQL cannot store or compare text that contains U+0000."""
    if "\0" in text:
        raise ValueError("text must not contain a NUL character")
    return text


class ApiModel(BaseModel):
    """A response body: snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(ApiModel):
    """A request body. Text fields are stripped of surrounding whitespace."""

    model_config = ConfigDict(str_strip_whitespace=True, from_attributes=False)

    @field_validator("*")
    @classmethod
    def reject_nul_in_text(cls, value: object) -> object:
        return reject_nul(value) if isinstance(value, str) else value


# For path, query, header and form parameters, which `RequestModel` does not cover.
TextParameter = Annotated[str, AfterValidator(reject_nul)]

Money = Annotated[Decimal, WithJsonSchema({"type": "string", "examples": ["419.00"]})]
MoneyInput = Annotated[Money, Field(gt=0, le=MAX_PRICE, decimal_places=2)]
CurrencyCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]
