# Starts private PostgreSQL and Redis instances under $temporary_directory, so that a run never touches the machine's own.

find_free_port() {
    python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

# Prints the pg_ctl command of the instance named $1.
get_pg_ctl_command() {
    local data_directory="$temporary_directory/postgresql-$1"
    local executables=(/usr/lib/postgresql/*/bin/pg_ctl)
    echo "runuser -u postgres -- env -C / ${executables[-1]} --silent -D $data_directory -l $data_directory/server.log"
}

# Creates and starts the instance named $1, and prints its URL without a database name.
start_postgresql() {
    local data_directory="$temporary_directory/postgresql-$1" port
    port=$(find_free_port)
    install -d -o postgres "$data_directory"
    $(get_pg_ctl_command "$1") initdb -o '--auth trust --encoding UTF8 --no-locale' >&2
    printf "port = %s\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\n" "$port" >>"$data_directory/postgresql.conf"
    $(get_pg_ctl_command "$1") start >&2
    echo "postgres://postgres@127.0.0.1:$port"
}

start_services() {
    local redis_port
    redis_port=$(find_free_port)
    redis-server --bind 127.0.0.1 --port "$redis_port" --save '' --dir "$temporary_directory" --logfile redis.log &
    redis_pid=$!
    TEST_REDIS_URL="redis://127.0.0.1:$redis_port"
    DATABASE_URL="$(start_postgresql main)/creasebook"
    OUTAGE_DATABASE_URL="$(start_postgresql outage)/postgres"
    OUTAGE_PG_CTL=$(get_pg_ctl_command outage)
    export TEST_REDIS_URL DATABASE_URL OUTAGE_DATABASE_URL OUTAGE_PG_CTL
}

stop_services() {
    for instance_name in main outage; do
        if [ -f "$temporary_directory/postgresql-$instance_name/postmaster.pid" ]; then
            $(get_pg_ctl_command "$instance_name") stop --mode immediate
        fi
    done
    if [ -n "${redis_pid:-}" ]; then
        kill "$redis_pid"
        wait "$redis_pid"
    fi
}
