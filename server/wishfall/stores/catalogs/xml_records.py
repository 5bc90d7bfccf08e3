"""Streams the records of an XML feed in constant memory."""

from collections.abc import AsyncGenerator, Sequence
from contextlib import aclosing
from typing import TypeAlias

from lxml import etree

from wishfall.stores.catalogs.client import CatalogClient
from wishfall.stores.catalogs.errors import CatalogError

# The tree is pruned at each record, so this bounds the memory of a file in another format.
MAX_BYTES_BETWEEN_RECORDS = 5_000_000

XmlRecord: TypeAlias = etree._Element


async def fetch_xml_records(
    client: CatalogClient, url: str, record_tags: Sequence[str]
) -> AsyncGenerator[XmlRecord]:
    """Yield each `record_tags` element, in any namespace; it is emptied when the next is read."""
    parser = etree.XMLPullParser(
        tag=[f"{{*}}{tag}" for tag in record_tags],
        resolve_entities=False,
        load_dtd=False,
        no_network=True,
        remove_comments=True,
        remove_pis=True,
    )
    pending_byte_count = 0
    try:
        async with aclosing(client.stream_bytes(url)) as chunks:
            async for chunk in chunks:
                parser.feed(chunk)
                pending_byte_count += len(chunk)
                for _, record in parser.read_events():
                    yield record
                    _release_record(record)
                    pending_byte_count = 0
                if pending_byte_count > MAX_BYTES_BETWEEN_RECORDS:
                    raise CatalogError(
                        f"no <{record_tags[0]}> element in {MAX_BYTES_BETWEEN_RECORDS} bytes"
                    )
        parser.close()
    except etree.XMLSyntaxError as error:
        raise CatalogError(f"XML is malformed or truncated: {error.msg}") from error


def read_fields(record: XmlRecord) -> dict[str, str]:
    """Map the local name of each direct child to its text. The first non-empty value wins."""
    fields: dict[str, str] = {}
    for child in record.iterchildren(etree.Element):
        text = "".join(child.itertext()) if len(child) else child.text
        if text and not text.isspace():
            fields.setdefault(child.tag.rpartition("}")[2], text.strip())
    return fields


def _release_record(record: XmlRecord) -> None:
    record.clear()
    while record.getprevious() is not None:
        del record.getparent()[0]
