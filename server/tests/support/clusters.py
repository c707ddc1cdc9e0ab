"""A private PostgreSQL cluster that a test can stop and start."""

import asyncio
import os
import shutil
import subprocess
import tempfile
from contextlib import asynccontextmanager, suppress
from pathlib import Path

from tests.support.servers import find_free_port

# PostgreSQL refuses to run as root.
CLUSTER_USER = "nobody" if os.geteuid() == 0 else None


def find_pg_ctl():
    """Return the path of `pg_ctl`, which Debian keeps off the PATH, or None."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob("*/bin/pg_ctl"))
    return shutil.which("pg_ctl") or (debian_paths[-1] if debian_paths else None)


class PrivateCluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.database_url = f"postgresql://roadcue@127.0.0.1:{self.port}/postgres"

    async def initialize_files(self):
        await self._run_pg_ctl("init", "-o", "-U roadcue -A trust -E UTF8 --no-locale --no-sync")

    async def start_server(self):
        options = f"-h 127.0.0.1 -p {self.port} -k '' -c fsync=off"
        await self._run_pg_ctl("start", "-l", "postgresql.log", "-o", options)

    async def stop_server(self, mode):
        await self._run_pg_ctl("stop", "-m", mode)

    async def _run_pg_ctl(self, *arguments):
        await asyncio.to_thread(
            subprocess.run,
            [find_pg_ctl(), "-D", "data", *arguments],
            cwd=self.directory,
            user=CLUSTER_USER,
            check=True,
            stdout=subprocess.DEVNULL,
        )


@asynccontextmanager
async def run_private_cluster():
    with tempfile.TemporaryDirectory() as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = PrivateCluster(directory)
        await cluster.initialize_files()
        await cluster.start_server()
        try:
            yield cluster
        finally:
            with suppress(subprocess.CalledProcessError):
                await cluster.stop_server("immediate")
