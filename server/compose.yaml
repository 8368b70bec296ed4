# A single-host deployment. Copy .env.example to .env and fill it in first; the API listens on
# loopback, for a reverse proxy that terminates TLS.
name: tanjir

x-server: &server
  build:
    context: ..
    dockerfile: server/Dockerfile
  env_file: .env
  environment:
    DATABASE_URL: postgres://tanjir:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres:5432/tanjir
    PORT: 3000
  init: true
  restart: unless-stopped
  stop_grace_period: 45s
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: tanjir
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      POSTGRES_INITDB_ARGS: --encoding=UTF8 --locale=C.UTF-8
    volumes:
      - postgres-data:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host=127.0.0.1 --username=tanjir
      interval: 5s
      retries: 12
    restart: unless-stopped

  migrate:
    <<: *server
    command: sh -c "node dist/commands/migrate.js && node dist/commands/seed.js"
    restart: 'no'
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *server
    ports:
      - 127.0.0.1:3000:3000
    healthcheck:
      test:
        - CMD
        - node
        - --eval
        - "fetch('http://127.0.0.1:3000/health/ready').then(({ ok }) => process.exit(ok ? 0 : 1))"
      interval: 15s
      start_period: 30s

  worker:
    <<: *server
    command: node --enable-source-maps dist/worker.js
    deploy:
      replicas: 2

volumes:
  postgres-data:
