# These need PostgreSQL and Redis, and run only when they are named: see .ci/scale-out.
collect_ignore = ["scale_out"]
