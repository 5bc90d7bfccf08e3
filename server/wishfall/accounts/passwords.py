"""Argon2 password hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

from wishfall.process_pool import lower_priority

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

# OWASP's Argon2id profile: 19 MiB, two passes, one lane.
hasher = PasswordHasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)

# One thread, so that a burst of sign-ins occupies one core and other requests stay fast.
hashing_executor = ThreadPoolExecutor(
    max_workers=1, thread_name_prefix="argon2", initializer=lower_priority
)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(hashing_executor, hasher.hash, password)


async def verify_password(password: str, password_hash: str) -> bool:
    try:
        return await asyncio.get_running_loop().run_in_executor(
            hashing_executor, hasher.verify, password_hash, password
        )
    except VerifyMismatchError:
        return False
