# Needs a .env and a config/ folder beside it: see docs/operating.md.
services:
  mietfluss:
    build: .
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    env_file: .env
    environment:
      PORT: 4004
      MIETFLUSS_HOST: 0.0.0.0
      MIETFLUSS_DATABASE_URI: mongodb://mietfluss:${MONGO_PASSWORD:?}@mongo:27017/?replicaSet=mietfluss
      MIETFLUSS_TLS_CERT_FILE: /config/tls.crt
      MIETFLUSS_TLS_KEY_FILE: /config/tls.key
    ports:
      - '443:4004'
    volumes:
      - ./config:/config:ro
      - ./backups:/backups
    depends_on:
      mongo:
        condition: service_healthy

  mongo:
    image: mongo:8.0
    hostname: mongo
    restart: unless-stopped
    stop_grace_period: 30s
    environment:
      MONGO_INITDB_ROOT_USERNAME: mietfluss
      MONGO_INITDB_ROOT_PASSWORD: ${MONGO_PASSWORD:?}
    # Transactions need a replica set, and that needs a key file. With one member, a new key at each start will do.
    entrypoint:
      - bash
      - -ec
      - |
        head -c 96 /dev/urandom | base64 > /etc/replica-set.key
        chmod 400 /etc/replica-set.key
        chown mongodb /etc/replica-set.key
        exec docker-entrypoint.sh mongod --replSet mietfluss --keyFile /etc/replica-set.key --wiredTigerCacheSizeGB 4 --quiet --slowOpSampleRate 0
    healthcheck:
      test: >-
        mongosh --quiet --username mietfluss --password "$$MONGO_INITDB_ROOT_PASSWORD" --eval
        "try { rs.status() } catch { rs.initiate() }; quit(db.hello().isWritablePrimary ? 0 : 1)"
      interval: 10s
      start_period: 1m
    volumes:
      - mongo-data:/data/db

volumes:
  mongo-data:
