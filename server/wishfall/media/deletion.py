from sqlalchemy import ColumnElement
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from wishfall.media.models import PhotoColumns


async def delete_photo_owners(
    session: AsyncSession, table: type[PhotoColumns], condition: ColumnElement[bool]
) -> list[str]:
    """Delete the matching rows, and return the names of the photos that they owned."""
    result = await session.exec(delete(table).where(condition).returning(col(table.photo_name)))
    return [name for name in result.scalars() if name is not None]
