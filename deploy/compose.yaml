# These containers have never been run. See docs/server.md.
# Copy .env.example to .env, fill it in, then: docker compose up -d --build
name: vanbook

services:
  vanbook:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    restart: unless-stopped
    stop_grace_period: 30s
    env_file: .env
    environment:
      VANBOOK_PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in deploy/.env}
      VANBOOK_KEY: ${VANBOOK_KEY:?Set VANBOOK_KEY in deploy/.env}
    volumes:
      - data:/data
      - ${BACKUP_FOLDER:-backups}:/backups
    cap_drop: [ALL]
    depends_on:
      postgres:
        condition: service_healthy
        required: false

  # Caddy gets and renews the certificate, and passes on the WebSocket.
  https:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to vanbook:3000
    ports: ['80:80', '443:443', '443:443/udp']
    volumes:
      - certificates:/data

  postgres:
    profiles: [postgres]
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: vanbook
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:-}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=vanbook]
      interval: 5s
      retries: 12

volumes:
  data:
  backups:
  certificates:
  postgres:
